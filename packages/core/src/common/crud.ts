// The five routes of a plain resource.
import type { z } from 'zod';
import { idParams, listOf } from './fields';
import type { Permission } from './permissions';
import { defineRoute, type Resource } from './route';

export function crudRoutes<
  Entity extends z.ZodType,
  Filter extends z.ZodObject,
  Create extends z.ZodType,
  Update extends z.ZodType,
>(resource: {
  path: string;
  /** With its article: "a vehicle". */
  one: string;
  many: string;
  removeVerb?: string;
  write: Permission;
  entity: Entity;
  filter: Filter;
  create: Create;
  update: Update;
  reads: readonly Resource[];
  changes: readonly Resource[];
}) {
  const { path, one, entity, reads, changes, write: access } = resource;
  const single = { path: `${path}/:id`, params: idParams };
  return {
    list: defineRoute({
      method: 'GET',
      path,
      summary: `List ${resource.many}`,
      access: 'view',
      query: resource.filter,
      response: listOf(entity),
      reads,
    }),
    read: defineRoute({
      method: 'GET',
      ...single,
      summary: `Read ${one}`,
      access: 'view',
      response: entity,
      reads,
    }),
    create: defineRoute({
      method: 'POST',
      path,
      summary: `Add ${one}`,
      access,
      body: resource.create,
      response: entity,
      status: 201,
      changes,
    }),
    update: defineRoute({
      method: 'PATCH',
      ...single,
      summary: `Change ${one}`,
      access,
      body: resource.update,
      response: entity,
      changes,
    }),
    remove: defineRoute({
      method: 'DELETE',
      ...single,
      summary: `${resource.removeVerb ?? 'Remove'} ${one}`,
      access,
      changes,
    }),
  };
}
