import type { Screen } from './capture';

/** Changes the JSON of the matching responses, for a state that the seed lacks. */
export function patchResponse(
  pathPattern: RegExp,
  patchBody: (body) => unknown,
): Screen['prepare'] {
  return (page, { server }) =>
    page.route(
      (url) => url.origin === server.url && pathPattern.test(url.pathname),
      async (request) => {
        const response = await request.fetch();
        const json = await response.json();
        patchBody(json);
        await request.fulfill({ response, json });
      },
    );
}

/** Changes the captured pool, in its own response and in the list of pools. */
export function patchPool(patchFields: (pool) => unknown): Screen['prepare'] {
  return async (page, context) => {
    const patchPools = patchResponse(/^\/pools(\/[^/]+)?$/, (body) =>
      (body.items ?? [body]).filter(({ id }) => id === context.pool!.id).forEach(patchFields),
    );
    await patchPools?.(page, context);
  };
}
