import { json, Router } from 'express';

import { addAccount, getAccount, removeTokenPairs, type StandInState } from './standInAccount';

/** Lets tests act as the athlete and as the source's operator. `controlClient.ts` calls it. */
export function createControlRouter(state: StandInState): Router {
  return Router()
    .use(json({ limit: '5mb' }))
    .post('/accounts', ({ body }, response) => {
      response.json(addAccount(state, body.activities).id);
    })
    .patch('/accounts/:id', ({ params, body }, response) => {
      response.json(Object.assign(getAccount(state, params.id), body).id);
    })
    .get('/accounts/:id/counters', ({ params }, response) => {
      response.json(getAccount(state, params.id).counters);
    })
    .delete('/accounts/:id/tokens', ({ params }, response) => {
      const { id } = getAccount(state, params.id);
      removeTokenPairs(state, ({ accountId }) => accountId === id);
      response.json(id);
    })
    .post('/accounts/:id/token-expiry', ({ params }, response) => {
      const { id } = getAccount(state, params.id);
      for (const pair of state.tokenPairs) if (pair.accountId === id) pair.expiresAtMs = 0;
      response.json(id);
    });
}
