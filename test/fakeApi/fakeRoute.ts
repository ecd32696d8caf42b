import type {ErrorResponse} from '../../app/services/api/apiTypes';

export type FakeRequest = {
  route: string;
  params: Record<string, string>;
  body: unknown;
};
export type FakeReply = {
  status: number;
  data: unknown;
  headers?: Record<string, string>;
};

/** Handlers by method and path pattern, such as `GET /resources/:id`. `params` holds the path and query parameters. */
export type FakeRoutes = Record<string, (request: FakeRequest) => FakeReply>;

export function buildErrorReply(
  statusCode: number,
  code: ErrorResponse['code'],
  fieldErrors?: ErrorResponse['fieldErrors'],
): FakeReply {
  return {
    status: statusCode,
    data: {statusCode, code, message: code, fieldErrors},
  };
}
