/** A `Value` that is already JSON, so that a route can send it without parsing it. */
export class SerializedJson<Value> {
  readonly text: string;

  constructor(text: string) {
    this.text = text;
  }

  parse(): Value {
    return JSON.parse(this.text);
  }
}
