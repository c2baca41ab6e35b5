/** A `Value` that is already JSON, so that a route can send it without parsing it. */
export class SerializedJson<Value> {
  readonly bytes: Buffer;

  constructor(bytes: Buffer) {
    this.bytes = bytes;
  }

  parse(): Value {
    return JSON.parse(this.bytes.toString());
  }
}
