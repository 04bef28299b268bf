import { createTheme, CssBaseline, Snackbar, type Theme, ThemeProvider, useMediaQuery } from '@mui/material';
import { QUERY_DEFAULTS } from '@rel/domain/client/queries';
import { DARK, LIGHT, type Palette } from '@rel/domain/palette';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useMemo } from 'react';
import { createRoot } from 'react-dom/client';
import { useSnackbarStore } from '../services/snackbar';

// Several people edit the same records, so every page refetches when it opens.
export const queryClient = new QueryClient({
  defaultOptions: { queries: { ...QUERY_DEFAULTS, staleTime: 0 } },
});

function buildTheme(palette: Palette): Theme {
  return createTheme({
    palette: {
      mode: palette === DARK ? 'dark' : 'light',
      primary: { main: palette.primaryText, contrastText: palette.onPrimary },
      success: { main: palette.success, contrastText: palette.onSuccess },
      warning: { main: palette.warningText },
      error: { main: palette.errorText, contrastText: palette.onError },
      background: { default: palette.ground, paper: palette.card },
      text: { primary: palette.text, secondary: palette.quietText },
      divider: palette.outline,
    },
    shape: { borderRadius: 8 },
    typography: {
      fontFamily: 'system-ui, Roboto, sans-serif',
      button: { textTransform: 'none', fontWeight: 600 },
    },
    components: {
      MuiButton: { defaultProps: { disableElevation: true } },
      MuiCard: { defaultProps: { variant: 'outlined' }, styleOverrides: { root: { borderRadius: 12 } } },
      MuiTableCell: { styleOverrides: { head: { fontWeight: 600, color: palette.quietText } } },
    },
  });
}

function Providers({ page }: { page: ReactElement }): ReactElement {
  const palette = useMediaQuery('(prefers-color-scheme: dark)', { noSsr: true }) ? DARK : LIGHT;
  const theme = useMemo(() => buildTheme(palette), [palette]);
  const { text } = useSnackbarStore();
  return (
    <ThemeProvider theme={theme}>
      <CssBaseline />
      <QueryClientProvider client={queryClient}>{page}</QueryClientProvider>
      <Snackbar
        key={text}
        open={text !== null}
        message={text}
        autoHideDuration={5000}
        onClose={(_, reason) => reason === 'timeout' && useSnackbarStore.setState({ text: null })}
      />
    </ThemeProvider>
  );
}

export function mount(page: ReactElement): void {
  createRoot(document.getElementById('root') as HTMLElement).render(<Providers page={page} />);
}
