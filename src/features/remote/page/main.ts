import { colors } from '../../../ui/theme';
import { createPanelConnection } from './connection';
import { mountControls } from './controls';
import { mountDashboard } from './dashboard';
import { mountBitrateForm, mountMessageForm } from './forms';
import { mountLinkCards } from './link-cards';
import { mountLevelMeter, mountVideo } from './monitor';
import { mountObsScenes } from './obs-scenes';
import { mountOverlays } from './overlays';
import { mountSignInForm } from './sign-in-form';

for (const [name, color] of Object.entries(colors)) {
  document.documentElement.style.setProperty(`--${name}`, color);
}

const connection = createPanelConnection(() => new WebSocket(`ws://${location.host}/`), sessionStorage);
mountSignInForm(connection);
mountDashboard(connection);
mountControls(connection);
mountObsScenes(connection);
mountOverlays(connection);
mountBitrateForm(connection);
mountMessageForm(connection);
mountVideo(connection);
mountLevelMeter(connection);
mountLinkCards(connection);
