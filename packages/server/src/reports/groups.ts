/** A value for each key, made when it is first asked for. */
export class Groups<Key, Value> extends Map<Key, Value> {
  constructor(private readonly create: (key: Key) => Value) {
    super();
  }

  of(key: Key): Value {
    let value = this.get(key);
    if (value === undefined) this.set(key, (value = this.create(key)));
    return value;
  }
}
