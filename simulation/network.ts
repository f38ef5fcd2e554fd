import { Agent } from 'node:http';

import { type AxiosAdapter, AxiosError, getAdapter, type InternalAxiosRequestConfig } from 'axios';

import type { components } from '@/api/schema';

import type { Random } from './Random';
import type { World } from './World';

const FAULT_WEIGHTS = [
  [80, 'requests delivered normally'],
  [5, 'requests dropped'],
  [7, 'replies dropped'],
  [4, 'requests duplicated at once'],
  [2, 'requests repeated later'],
  [2, 'access tokens expired'],
] as const;

const httpAgent = new Agent({ keepAlive: false });

/**
 * Waits for the server even past the app's timeout. An abandoned request would be applied during a
 * later step, between a phone's sync and its comparison with the server.
 */
const sendRequest: AxiosAdapter = (request) =>
  getAdapter('http')({ ...request, httpAgent, proxy: false, signal: undefined, timeout: 0 });

/** An HTTP transport to the real server that loses, repeats and delays messages. */
export function createFaultyAdapter(world: World, random: Random): AxiosAdapter {
  let delayedRequest: InternalAxiosRequestConfig | null = null;

  return async (request) => {
    const isSync = request.url === '/sync';
    if (isSync) {
      const { mutations }: components['schemas']['SyncRequest'] = JSON.parse(request.data);
      mutations.forEach((mutation) => world.sentMutations.set(mutation.mutationId, mutation));
    }
    if (!world.areFaultsEnabled) return sendRequest(request);

    const fault = random.pickWeighted<(typeof FAULT_WEIGHTS)[number][1]>(FAULT_WEIGHTS);
    const networkError = new AxiosError(fault, AxiosError.ERR_NETWORK, request);
    world.counters.increment(fault);
    switch (fault) {
      case 'requests delivered normally':
        return sendRequest(request);
      case 'requests dropped':
        if (isSync) delayedRequest = request;
        throw networkError;
      case 'replies dropped':
        await Promise.allSettled([sendRequest(request)]);
        throw networkError;
      case 'requests duplicated at once': {
        const response = sendRequest(request);
        await Promise.allSettled([response, isSync && sendRequest(request)]);
        return response;
      }
      case 'requests repeated later':
        await Promise.allSettled([delayedRequest && sendRequest(delayedRequest)]);
        if (isSync) delayedRequest = request;
        return sendRequest(request);
      case 'access tokens expired':
        return sendRequest({
          ...request,
          headers: request.headers.concat({ Authorization: 'Bearer expired' }),
        });
    }
  };
}
