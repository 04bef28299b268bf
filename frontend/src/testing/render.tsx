import { NavigationContainer } from '@react-navigation/native';
import { LIGHT } from '@rel/domain/palette';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';
import { PaperIcon } from '../components/common/Icon';
import { queryClient } from '../services/queryClient';
import { paperTheme } from '../styles/theme';

// No timer may outlive a test.
queryClient.setDefaultOptions({
  queries: { gcTime: Infinity, retry: false },
  mutations: { gcTime: Infinity },
});
afterEach(() => queryClient.clear());

export function renderInApp(element) {
  return render(
    <PaperProvider theme={paperTheme(LIGHT)} settings={{ icon: PaperIcon }}>
      <QueryClientProvider client={queryClient}>
        <NavigationContainer>{element}</NavigationContainer>
      </QueryClientProvider>
    </PaperProvider>,
  );
}

/**
 * Stands in for the backend, for paths that only a phone has. `routes` maps "METHOD /path" to a
 * function of the request, which returns the data or throws a `Failure`. Returns the requests made.
 */
export function answerWith(routes) {
  const requests = [];
  globalThis.fetch = async (url, { method, body, headers, signal }) => {
    const route = `${method} ${new URL(url).pathname.replace('/api/v1', '')}`;
    const request = {
      route,
      body: body && JSON.parse(body),
      bearer: headers.Authorization?.slice(7),
      signal,
    };
    requests.push(request);
    try {
      const data = await routes[route](request);
      return { status: 200, json: async () => ({ success: true, data }) };
    } catch (error) {
      if (!error.status) throw error;
      const { code, message, details } = error;
      return {
        status: error.status,
        json: async () => ({ success: false, error: { code, message, details } }),
      };
    }
  };
  return requests;
}
