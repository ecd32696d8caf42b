import isEqual from 'fast-deep-equal';
import {getSuggestionContent} from '../../app/common/suggestion';
import type {
  SuggestionRequest,
  SuggestionStatus,
} from '../../app/services/api/apiTypes';
import {TEST_TIME} from '../factories';
import type {Directory} from './directoryRoutes';
import {buildErrorReply, type FakeReply, type FakeRoutes} from './fakeRoute';

type SuggestionRecord = SuggestionRequest & SuggestionStatus;

const DAILY_LIMIT = 10;

function buildReceipt({serverId, state}: SuggestionRecord): FakeReply {
  return {status: 200, data: {serverId, state}};
}

function buildConflict({state}: SuggestionRecord): FakeReply {
  return buildErrorReply(
    409,
    state === 'withdrawn' ? 'already_withdrawn' : 'already_reviewed',
  );
}

/** Does not validate field values. A test that needs that 400 sets it as a fault. */
export function createSuggestionBackend(directory: Directory) {
  const records: SuggestionRecord[] = [];

  function listRecords(installId: string) {
    return records.filter(record => record.installId === installId);
  }

  function insertRecord(request: SuggestionRequest): FakeReply {
    if (listRecords(request.installId).length >= DAILY_LIMIT) {
      return {
        ...buildErrorReply(429, 'rate_limited'),
        headers: {'retry-after': '86400'},
      };
    }
    const record: SuggestionRecord = {
      ...request,
      serverId: `s_${records.length + 1}`,
      state: 'pending',
      updatedAt: new Date(TEST_TIME).toISOString(),
    };
    records.push(record);
    return buildReceipt(record);
  }

  function repeatRecord(
    record: SuggestionRecord,
    request: SuggestionRequest,
  ): FakeReply {
    const content = getSuggestionContent(request);
    return record.state === 'pending' ||
      isEqual(content, getSuggestionContent(record))
      ? buildReceipt(Object.assign(record, content))
      : buildConflict(record);
  }

  const routes: FakeRoutes = {
    'POST /suggestions': ({body}) => {
      const {installId, localId, resourceId} = body;
      if (
        resourceId &&
        !directory.resources.some(({id}) => id === resourceId)
      ) {
        return buildErrorReply(400, 'invalid_request', [
          {
            path: 'resourceId',
            code: 'unknown_resource',
            message: `No resource has id ${resourceId}`,
          },
        ]);
      }
      const record = listRecords(installId).find(
        candidate => candidate.localId === localId,
      );
      return record ? repeatRecord(record, body) : insertRecord(body);
    },
    'GET /suggestions': ({params}) => ({
      status: 200,
      data: listRecords(params.installId).map(
        ({serverId, localId, state, updatedAt}) => ({
          serverId,
          localId,
          state,
          updatedAt,
        }),
      ),
    }),
    'POST /suggestions/:serverId/withdraw': ({params, body}) => {
      const record = listRecords(body.installId).find(
        ({serverId}) => serverId === params.serverId,
      );
      if (!record) {
        return buildErrorReply(404, 'not_found');
      }
      return ['pending', 'withdrawn'].includes(record.state)
        ? buildReceipt(Object.assign(record, {state: 'withdrawn'}))
        : buildConflict(record);
    },
  };

  return {
    routes,
    records,
    /** Stands in for the moderator. */
    reviewSuggestion(serverId: string, state: 'accepted' | 'rejected') {
      records.find(record => record.serverId === serverId).state = state;
    },
  };
}
