import { FitBaseType, FitEncoder } from 'fit-file-parser/encoder';

const HEADER_SIZE_BYTES = 14;
const CRC_SIZE_BYTES = 2;
const PROTOCOL_VERSION = 0x20;
const PROFILE_VERSION = 21_188;
const DEFINITION_FLAG = 0x40;
const LITTLE_ENDIAN_ARCHITECTURE = 0;
export const FIT_SIGNATURE = { offset: 8, text: '.FIT' };

/** `invalidValue` marks an absent value, and is one above the largest valid value. */
const INTEGER_TYPES = {
  enum: { baseType: FitBaseType.Enum, sizeBytes: 1, minValue: 0, invalidValue: 0xff },
  uint8: { baseType: FitBaseType.Uint8, sizeBytes: 1, minValue: 0, invalidValue: 0xff },
  sint16: { baseType: FitBaseType.Sint16, sizeBytes: 2, minValue: -0x8000, invalidValue: 0x7fff },
  uint16: { baseType: FitBaseType.Uint16, sizeBytes: 2, minValue: 0, invalidValue: 0xffff },
  uint32: { baseType: FitBaseType.Uint32, sizeBytes: 4, minValue: 0, invalidValue: 0xffffffff },
};
/** ASCII text of up to 15 characters, padded with NUL. */
const STRING_TYPE = { baseType: FitBaseType.String, sizeBytes: 16 };

/** The library's bitwise CRC took half of the encoding time, so it only fills this table. */
const CRC_BY_BYTE = Array.from({ length: 256 }, (_, byte) => FitEncoder.calculateCRC([byte]));

export interface FitField {
  name: string;
  number: number;
  type: keyof typeof INTEGER_TYPES | 'string';
  /** The stored integer is the value times `scale`. */
  scale?: number;
}

export interface FitMessage {
  globalNumber: number;
  fields: readonly FitField[];
}

type FitValues<Message extends FitMessage> = {
  [Field in Message['fields'][number] as Field['name']]?: Field['type'] extends 'string'
    ? string
    : number;
};

/**
 * Writes messages with a fixed layout. `FitEncoder.writeMessage` validates and serialises the
 * definition again for each message, which made it the largest cost of an export.
 */
export class FitWriter {
  private readonly body: number[] = [];
  /** The index is the local message number, of which FIT has 16. */
  private readonly definedMessages: FitMessage[] = [];

  /** A value that is `undefined` or outside its field's range is written as absent. */
  writeMessage<Message extends FitMessage>(message: Message, values: FitValues<Message>): void {
    if (!this.definedMessages.includes(message)) this.writeDefinition(message);
    this.body.push(this.definedMessages.indexOf(message));
    for (const { name, type, scale = 1 } of message.fields) {
      const value = (values as Partial<Record<string, number | string>>)[name];
      if (type === 'string') {
        appendText(this.body, String(value ?? '').padEnd(STRING_TYPE.sizeBytes, '\0'));
      } else {
        const { sizeBytes, minValue, invalidValue } = INTEGER_TYPES[type];
        const integer = typeof value === 'number' ? Math.round(value * scale) : invalidValue;
        const isValid = integer >= minValue && integer < invalidValue;
        appendInteger(this.body, isValid ? integer : invalidValue, sizeBytes);
      }
    }
  }

  buildFile(): Uint8Array {
    const header = [HEADER_SIZE_BYTES, PROTOCOL_VERSION];
    appendInteger(header, PROFILE_VERSION, 2);
    appendInteger(header, this.body.length, 4);
    appendText(header, FIT_SIGNATURE.text);
    appendInteger(header, calculateCrc(header), CRC_SIZE_BYTES);
    const bytes = header.concat(this.body);
    appendInteger(bytes, calculateCrc(bytes), CRC_SIZE_BYTES);
    return new Uint8Array(bytes);
  }

  private writeDefinition(message: FitMessage): void {
    const reservedByte = 0;
    this.body.push(
      DEFINITION_FLAG | this.definedMessages.length,
      reservedByte,
      LITTLE_ENDIAN_ARCHITECTURE,
    );
    appendInteger(this.body, message.globalNumber, 2);
    this.body.push(message.fields.length);
    for (const { number, type } of message.fields) {
      const { sizeBytes, baseType } = type === 'string' ? STRING_TYPE : INTEGER_TYPES[type];
      this.body.push(number, sizeBytes, baseType);
    }
    this.definedMessages.push(message);
  }
}

/** Little-endian, in two's complement. */
function appendInteger(bytes: number[], value: number, sizeBytes: number): void {
  for (let index = 0; index < sizeBytes; index += 1) bytes.push((value >>> (8 * index)) & 0xff);
}

function appendText(bytes: number[], text: string): void {
  for (const character of text) bytes.push(character.charCodeAt(0));
}

function calculateCrc(bytes: readonly number[]): number {
  let crc = 0;
  for (const byte of bytes) crc = (crc >>> 8) ^ (CRC_BY_BYTE[(crc ^ byte) & 0xff] ?? 0);
  return crc;
}
