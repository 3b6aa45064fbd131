import type { Rows, Table } from './table';

/** The changes of one atomic write. Reads see the changes made so far. */
export class Transaction {
  /** `undefined` stands for a removed row. */
  readonly changes = new Map<Table<unknown>, Map<string, unknown>>();

  constructor(private readonly storedRows: <Row>(table: Table<Row>) => Rows<Row>) {}

  /** The table must be loaded. */
  get<Row>(table: Table<Row>, id: string): Row | undefined {
    const changed = this.changes.get(table);
    return changed?.has(id) ? (changed.get(id) as Row | undefined) : this.storedRows(table).get(id);
  }

  put<Row>(table: Table<Row>, id: string, row: NoInfer<Row>): void {
    const checked = table.schema.safeParse(row);
    if (!checked.success) {
      const where = [table.name, ...(checked.error.issues[0]?.path ?? [])].join('.');
      throw new Error(`Nothing was saved, because ${where} is not valid.`, {
        cause: checked.error,
      });
    }
    this.set(table, id, checked.data);
  }

  remove(table: Table<unknown>, id: string): void {
    this.set(table, id, undefined);
  }

  private set(table: Table<unknown>, id: string, row: unknown): void {
    const changed = this.changes.get(table) ?? new Map<string, unknown>();
    this.changes.set(table, changed.set(id, row));
  }
}
