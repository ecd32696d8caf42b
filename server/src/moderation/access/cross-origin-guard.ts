import type {FastifyRequest} from 'fastify';
import {ApiError} from '../../http/api-error.js';

/**
 * Browsers send Sec-Fetch-Site over HTTPS, and Origin with every write. A
 * write with neither comes from a script, which holds no one else's cookie.
 */
function isCrossOrigin({headers, host}: FastifyRequest): boolean {
  const {origin, 'sec-fetch-site': fetchSite} = headers;
  if (fetchSite !== undefined) {
    return fetchSite !== 'same-origin' && fetchSite !== 'none';
  }
  return origin !== undefined && URL.parse(origin)?.host !== host;
}

export async function refuseCrossOriginRequest(
  request: FastifyRequest,
): Promise<void> {
  if (isCrossOrigin(request)) {
    throw new ApiError(403, 'forbidden', 'Cross-origin requests are refused');
  }
}
