export const KM_PER_MILE = 1.609344;
export const M_PER_MILE = 1609.344;
export const KMH_PER_M_PER_S = 3.6;
export const KG_PER_POUND = 0.45359237;
export const CM_PER_INCH = 2.54;
