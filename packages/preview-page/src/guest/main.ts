import { receiveAnswer, receiveAssets } from './assets';
import { confine } from './confine';
import { installConsole } from './console';
import { installGuard } from './guard';
import { installInlineHandlers } from './inline-handlers';
import { installLinks } from './links';
import { installLoadEvent } from './load-event';
import { installLocation, traverse } from './location';
import { installMarkup } from './markup';
import { leave, render } from './page';
import { prepare } from './prepare';
import { installRequests } from './requests';
import { installScripts } from './scripts';
import { installScroll } from './scroll';
import { listenToShell } from './shell-port';
import { installSources } from './sources';

confine();
installGuard();
installScripts();
installConsole();
installLocation();
installLinks();
installScroll();
installRequests();
installSources();
installMarkup();
installLoadEvent();
installInlineHandlers();

listenToShell((message) => {
  switch (message.type) {
    case 'assets':
      return receiveAssets(message.assets);
    case 'prepare':
      return void prepare(message.images);
    case 'render':
      return void render(message.setup);
    case 'resolved':
      return receiveAnswer(message.id, message.link);
    case 'traverse':
      return traverse(message.address, message.state, message.scroll);
    case 'leave':
      return leave();
  }
});
