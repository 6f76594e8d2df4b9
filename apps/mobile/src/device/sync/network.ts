import NetInfo from '@react-native-community/netinfo';
import type { HttpRequest, HttpResponse, Network } from '@upbow/shared/device';
// Unlike React Native's fetch, Expo's honours `redirect`.
import { fetch } from 'expo/fetch';
import { createStore } from 'zustand/vanilla';

async function sendRequest({ url, timeoutMs, ...init }: HttpRequest): Promise<HttpResponse> {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url, {
      ...init,
      signal: controller.signal,
      redirect: 'error',
      credentials: 'omit',
    });
    return {
      status: response.status,
      retryAfter: response.headers.get('Retry-After'),
      body: await response.text(),
    };
  } finally {
    clearTimeout(timeout);
  }
}

export function createNetwork(): Network {
  // By default NetInfo polls a Google address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const connectivity = createStore(() => true);
  NetInfo.addEventListener(({ isConnected }) => connectivity.setState(isConnected !== false));

  return { sendRequest, isOnline: connectivity.getState, subscribe: connectivity.subscribe };
}
