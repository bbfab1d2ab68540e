export interface ConformanceCase {
  name: string;
  /** Throws or rejects when the product's result differs from the expected one. */
  runCheck: () => void | Promise<void>;
}
