import type { ReactElement } from 'react';
import { mount } from '../shell/mount';
import { BuyerChat } from './BuyerChat';
import { Enquiry } from './Enquiry';
import { Privacy } from './Privacy';

const PAGES: Record<string, ReactElement> = { chat: <BuyerChat />, privacy: <Privacy /> };

mount(PAGES[location.pathname.split('/')[1] ?? ''] ?? <Enquiry />);
