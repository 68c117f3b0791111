import { createRoot } from 'react-dom/client';

import { App } from '../../src/App';
import { FramedPreview } from './panel/FramedPreview';
import { createPreviewServices } from './services';

const MIN_WINDOW_WIDTH_FOR_PANEL = 860;

const root = createRoot(document.getElementById('root')!);

// On a wide window, `FramedPreview` loads this page again in an iframe of phone width.
if (window.innerWidth >= MIN_WINDOW_WIDTH_FOR_PANEL) {
  root.render(<FramedPreview />);
} else {
  document.body.classList.add('phone-app');
  document.body.classList.toggle('framed', window.parent !== window);
  root.render(<App services={createPreviewServices()} />);
}
