import {
  AppBar,
  Box,
  Button,
  List,
  ListItemButton,
  ListItemIcon,
  ListItemText,
  SvgIcon,
  Toolbar,
  Typography,
} from '@mui/material';
import { whoMayCall } from '@rel/domain/rules/roles';
import { type ReactElement, useEffect } from 'react';
import { BrowserRouter, matchRoutes, NavLink, Route, Routes } from 'react-router';
import { Page } from '../components/Page';
import { QueryState } from '../components/QueryState';
import { MayOpenContext, specOf, useMayCall } from '../hooks/useAccess';
import { useApiMutation, useApiQuery } from '../hooks/useApi';
import { usePalette } from '../hooks/usePalette';
import { socket } from '../services/api';
import { storeTokens } from '../services/session';
import { showSnackbar } from '../services/snackbar';
import { queryClient } from './mount';
import { ROUTES } from './routes';

const HEADER_HEIGHT = 48;

function Menu(): ReactElement {
  const mayCall = useMayCall();
  const { primaryTint, primaryText } = usePalette();
  return (
    <List
      component="nav"
      dense
      sx={{
        display: { xs: 'flex', md: 'block' },
        overflowX: 'auto',
        width: { md: 208 },
        flexShrink: 0,
        alignSelf: 'flex-start',
        position: { md: 'sticky' },
        top: { md: HEADER_HEIGHT },
        maxHeight: `calc(100vh - ${HEADER_HEIGHT}px)`,
        p: 1,
      }}
    >
      {ROUTES.map(
        ({ path, needs, menu }) =>
          menu &&
          mayCall(needs) && (
            <ListItemButton
              key={path}
              component={NavLink}
              to={path}
              end={path === '/'}
              sx={{
                flexShrink: 0,
                borderRadius: 1,
                '&.active': { bgcolor: primaryTint, color: primaryText },
              }}
            >
              <ListItemIcon sx={{ minWidth: 36, color: 'inherit' }}>
                <SvgIcon fontSize="small">
                  <path d={menu.icon} />
                </SvgIcon>
              </ListItemIcon>
              <ListItemText primary={menu.label} />
            </ListItemButton>
          ),
      )}
    </List>
  );
}

function Pages(): ReactElement {
  const mayCall = useMayCall();
  function mayOpen(address: string): boolean {
    const page = matchRoutes(ROUTES, address)?.[0]?.route;
    return Boolean(page && mayCall(page.needs));
  }
  return (
    <MayOpenContext value={mayOpen}>
      <Routes>
        {ROUTES.map(({ path, component: Component, needs }) => (
          <Route
            key={path}
            path={path}
            element={
              mayCall(needs) ? (
                <Component />
              ) : (
                <Page title={`This page is for ${whoMayCall(specOf(needs))}`}>
                  Ask an admin, or choose a page from the menu.
                </Page>
              )
            }
          />
        ))}
        <Route path="*" element={<Page title="Page not found">Choose a page from the menu.</Page>} />
      </Routes>
    </MayOpenContext>
  );
}

export function ConsoleLayout(): ReactElement {
  const { header, onHeader } = usePalette();
  const session = useApiQuery('GET /auth/session');
  const signOut = useApiMutation('POST /auth/sign-out');
  useEffect(() => {
    socket.open();
    return () => {
      socket.close();
      queryClient.clear();
    };
  }, []);
  return (
    <BrowserRouter basename="/ops">
      <AppBar position="sticky" elevation={0} sx={{ bgcolor: header, color: onHeader }}>
        <Toolbar variant="dense" sx={{ gap: 2 }}>
          <Typography sx={{ flex: 1, fontWeight: 700 }}>Real Estate Lead · Operations</Typography>
          <Typography variant="body2">{session.data?.staff?.name}</Typography>
          <Button
            color="inherit"
            onClick={() =>
              signOut.mutate(
                {},
                { onSuccess: () => storeTokens(null), onError: ({ message }) => showSnackbar(message) },
              )
            }
          >
            Sign out
          </Button>
        </Toolbar>
      </AppBar>
      <Box sx={{ display: { md: 'flex' } }}>
        <Menu />
        <Box component="main" sx={{ flex: 1, minWidth: 0, p: { xs: 2, md: 3 } }}>
          {session.data ? <Pages /> : <QueryState query={session}>{() => null}</QueryState>}
        </Box>
      </Box>
    </BrowserRouter>
  );
}
