import { mount } from '../shell/mount';
import { BuyerChat } from './BuyerChat';
import { Enquiry } from './Enquiry';

mount(location.pathname.startsWith('/chat') ? <BuyerChat /> : <Enquiry />);
