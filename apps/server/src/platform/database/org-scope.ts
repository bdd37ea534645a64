// Rewrites every query so that it reads and writes one organization's rows only.
import {
  AliasNode,
  AndNode,
  BinaryOperationNode,
  ColumnNode,
  IdentifierNode,
  OnNode,
  OperationNodeTransformer,
  OperatorNode,
  ParensNode,
  PrimitiveValueListNode,
  ReferenceNode,
  SelectionNode,
  SelectQueryNode,
  TableNode,
  ValueListNode,
  ValueNode,
  ValuesNode,
  WhereNode,
  type DeleteQueryNode,
  type InsertQueryNode,
  type JoinNode,
  type KyselyPlugin,
  type MergeQueryNode,
  type OperationNode,
  type RawNode,
  type UpdateQueryNode,
} from 'kysely';

const ORG_COLUMN = 'org_id';
const TABLE_IN_RAW_SQL = /\b(?:from|join|update|into|using)\s+"?(\w+)/gi;

const both = (first: OperationNode | undefined, second: OperationNode) =>
  first ? AndNode.create(ParensNode.create(first), second) : second;

class ScopeTransformer extends OperationNodeTransformer {
  constructor(
    private readonly orgId: number,
    private readonly tenantTables: ReadonlySet<string>,
  ) {
    super();
  }

  /** `source.org_id = N`, if the source is a tenant table. */
  private condition(source: OperationNode | undefined): OperationNode | undefined {
    const table = source && AliasNode.is(source) ? source.node : source;
    if (!source || !table || !TableNode.is(table)) return undefined;
    const tableName = table.table.identifier.name;
    if (!this.tenantTables.has(tableName)) return undefined;
    const name =
      AliasNode.is(source) && IdentifierNode.is(source.alias) ? source.alias.name : tableName;
    return BinaryOperationNode.create(
      ReferenceNode.create(ColumnNode.create(ORG_COLUMN), TableNode.create(name)),
      OperatorNode.create('='),
      ValueNode.createImmediate(this.orgId),
    );
  }

  private restrict<Query extends { where?: WhereNode; joins?: readonly JoinNode[] }>(
    query: Query,
    sources: (OperationNode | undefined)[],
  ): Query {
    const filtered = [...sources];
    const joins = query.joins?.map((join) => {
      const condition = this.condition(join.table);
      if (condition && join.joinType === 'LeftJoin') {
        return { ...join, on: OnNode.create(both(join.on?.on, condition)) };
      }
      filtered.push(join.table);
      return join;
    });
    const where = filtered
      .flatMap((source) => this.condition(source) ?? [])
      .reduce<OperationNode | undefined>(both, query.where?.where);
    return { ...query, joins, where: where && WhereNode.create(where) };
  }

  protected override transformSelectQuery(node: SelectQueryNode) {
    const query = super.transformSelectQuery(node);
    return this.restrict(query, [...(query.from?.froms ?? [])]);
  }

  protected override transformUpdateQuery(node: UpdateQueryNode) {
    const query = super.transformUpdateQuery(node);
    return this.restrict(query, [query.table, ...(query.from?.froms ?? [])]);
  }

  protected override transformDeleteQuery(node: DeleteQueryNode) {
    const query = super.transformDeleteQuery(node);
    return this.restrict(query, [...query.from.froms, ...(query.using?.tables ?? [])]);
  }

  protected override transformInsertQuery(node: InsertQueryNode) {
    const query = super.transformInsertQuery(node);
    const { columns = [], values } = query;
    if (!this.condition(query.into)) return query;
    const org = ValueNode.createImmediate(this.orgId);
    // Whatever the caller gave for the organization is replaced.
    const given = columns.findIndex(({ column }) => column.name === ORG_COLUMN);
    const put = <Item>(items: readonly Item[], item: Item) =>
      given < 0 ? [...items, item] : items.with(given, item);
    const scoped = { ...query, columns: put(columns, ColumnNode.create(ORG_COLUMN)) };

    if (values && ValuesNode.is(values)) {
      const rows = values.values.map((row) =>
        PrimitiveValueListNode.is(row)
          ? PrimitiveValueListNode.create(put(row.values, this.orgId))
          : ValueListNode.create(put(row.values, org)),
      );
      return { ...scoped, values: ValuesNode.create(rows) };
    }
    if (values && SelectQueryNode.is(values) && !values.setOperations) {
      const selection = SelectionNode.create(
        AliasNode.create(org, IdentifierNode.create(ORG_COLUMN)),
      );
      return {
        ...scoped,
        values: { ...values, selections: put(values.selections ?? [], selection) },
      };
    }
    throw new Error('A scoped insert takes values or one plain select');
  }

  protected override transformMergeQuery(): MergeQueryNode {
    throw new Error('A scoped handle cannot merge');
  }

  protected override transformRaw(node: RawNode) {
    for (const [, name = ''] of node.sqlFragments.join('?').matchAll(TABLE_IN_RAW_SQL)) {
      if (this.tenantTables.has(name)) {
        throw new Error(`Raw SQL on "${name}" would escape the organization's scope`);
      }
    }
    return super.transformRaw(node);
  }
}

export function orgScope(orgId: number, tenantTables: ReadonlySet<string>): KyselyPlugin {
  if (!Number.isInteger(orgId)) throw new Error('An organization id is an integer');
  return {
    transformQuery: ({ node }) => new ScopeTransformer(orgId, tenantTables).transformNode(node),
    transformResult: async ({ result }) => result,
  };
}
