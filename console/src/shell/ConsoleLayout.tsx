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
import { type ReactElement, useEffect } from 'react';
import { BrowserRouter, NavLink, Route, Routes } from 'react-router';
import { Page } from '../components/Page';
import { useApiMutation, useApiQuery } from '../hooks/useApi';
import { usePalette } from '../hooks/usePalette';
import { socket } from '../services/api';
import { storeTokens } from '../services/session';
import { showSnackbar } from '../services/snackbar';
import { queryClient } from './mount';
import { ROUTES } from './routes';

const HEADER_HEIGHT = 48;

function Menu({ admin }: { admin: boolean }): ReactElement {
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
        ({ path, menu }) =>
          menu &&
          (admin || !menu.adminOnly) && (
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

function AdminOnlyPage(): ReactElement {
  return <Page title="This page is for admins">Ask an admin, or choose a page from the menu.</Page>;
}

export function ConsoleLayout(): ReactElement {
  const { header, onHeader } = usePalette();
  const staff = useApiQuery('GET /auth/session').data?.staff;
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
          <Typography variant="body2">{staff?.name}</Typography>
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
        <Menu admin={staff?.admin ?? false} />
        <Box component="main" sx={{ flex: 1, minWidth: 0, p: { xs: 2, md: 3 } }}>
          <Routes>
            {ROUTES.map(({ path, component, menu }) => (
              <Route
                key={path}
                path={path}
                Component={menu?.adminOnly && staff && !staff.admin ? AdminOnlyPage : component}
              />
            ))}
            <Route path="*" element={<Page title="Page not found">Choose a page from the menu.</Page>} />
          </Routes>
        </Box>
      </Box>
    </BrowserRouter>
  );
}
