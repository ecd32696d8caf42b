import {runInTransaction} from '../../database/open-database.js';
import {ApiError} from '../../http/api-error.js';
import type {RouteOptions} from '../../http/route-options.js';
import {toResourceFields} from '../../resources/resource-fields.js';
import {
  createResourceRepository,
  type StoredResource,
  type WriteContext,
} from '../../resources/resource-repository.js';
import {applyEdit} from './apply-edit.js';
import type {
  ResourceEdit,
  ResourceUpdate,
  Revision,
} from './resource-edit-schemas.js';
import {describeRevision, revertFields} from './revisions.js';

/** A moderator's writes to resources. Each is refused if it was based on an outdated version. */
export function createResourceEditor({database, getCurrentTime}: RouteOptions) {
  const repository = createResourceRepository(database);

  function createWriteContext(moderatorEmail: string): WriteContext {
    return {
      author: {kind: 'moderator', name: moderatorEmail},
      time: getCurrentTime(),
    };
  }

  function getResource(id: string): StoredResource {
    const stored = repository.findResource(id);
    if (!stored) {
      throw new ApiError(404, 'not_found', `No resource has id ${id}`);
    }
    return stored;
  }

  /** Throws a 409 unless the resource is still at `expectedVersion`. */
  function getUnchangedFields(id: string, expectedVersion: number) {
    const {resource, version} = getResource(id);
    if (version !== expectedVersion) {
      throw new ApiError(
        409,
        'resource_changed',
        `Resource ${id} has changed: its version is ${version}, not ${expectedVersion}`,
      );
    }
    return toResourceFields(resource);
  }

  function createResource(
    edit: ResourceEdit,
    moderatorEmail: string,
  ): StoredResource {
    const context = createWriteContext(moderatorEmail);
    return repository.insertResource(applyEdit(edit, context.time), context);
  }

  function updateResource(
    id: string,
    update: ResourceUpdate,
    moderatorEmail: string,
  ): StoredResource {
    return runInTransaction(database, () => {
      const context = createWriteContext(moderatorEmail);
      const current = getUnchangedFields(id, update.version);
      const fields = {
        ...applyEdit(update, context.time, current),
        status: update.status ?? current.status,
      };
      return repository.updateResource(id, fields, context);
    });
  }

  /** Newest first. */
  function listRevisions(id: string): Revision[] {
    const {resource} = getResource(id);
    return repository
      .listRevisions(id)
      .map(row => describeRevision(row, resource));
  }

  function revertRevision(
    {
      id,
      revisionId,
      version,
    }: {id: string; revisionId: number; version: number},
    moderatorEmail: string,
  ): StoredResource {
    return runInTransaction(database, () => {
      const current = getUnchangedFields(id, version);
      const revision = listRevisions(id).find(
        candidate => candidate.id === revisionId,
      );
      if (!revision) {
        throw new ApiError(
          404,
          'not_found',
          `Resource ${id} has no revision ${revisionId}`,
        );
      }
      if (!revision.canRevert) {
        throw new ApiError(
          409,
          'conflict',
          `Revision ${revisionId} created the resource, or a later one changed the same fields`,
        );
      }
      return repository.updateResource(
        id,
        revertFields(revision, current),
        createWriteContext(moderatorEmail),
      );
    });
  }

  return {
    getResource,
    getUnchangedFields,
    createResource,
    updateResource,
    listRevisions,
    revertRevision,
  };
}
