/** A document's path, typed by what is stored there. */
export interface Ref<Row> {
  path: string;
  readonly row?: Row;
}

export interface Collection<Row> {
  path: string;
  ref: (id: string) => Ref<Row>;
}

/** Rows by one field, in rising order of it. A `null` matches no comparison. */
export interface Filter<Row> {
  field: keyof Row & string;
  is: '==' | '>' | '<=';
  value: string | number;
  limit: number;
}

export interface Reader {
  getAll<Row>(refs: Ref<Row>[]): Promise<(Row | undefined)[]>;
  find<Row>(collection: Collection<Row>, filter: Filter<Row>): Promise<Row[]>;
}

/** As in Firestore, every read must come before the first write. */
export interface Transaction extends Reader {
  set<Row extends object>(ref: Ref<Row>, row: NoInfer<Row>): void;
  delete(ref: Ref<unknown>): void;
}

/** The part of Firestore that the server uses. */
export interface Store extends Reader {
  /** The work may run more than once. */
  transact<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
}

export const collectionAt = <Row>(path: string): Collection<Row> => ({
  path,
  ref: (id) => ({ path: `${path}/${id}` }),
});

export const getOne = async <Row>(reader: Reader, ref: Ref<Row>) => (await reader.getAll([ref]))[0];
