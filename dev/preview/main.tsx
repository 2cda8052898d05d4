import { createRoot } from 'react-dom/client';
import './app.css';
import { Workbench } from './panel/Workbench';

const MIN_DESKTOP_WIDTH = 760;

const root = createRoot(document.getElementById('root')!);
const isFramed = new URLSearchParams(location.search).has('framed');

if (window.innerWidth >= MIN_DESKTOP_WIDTH && !isFramed) {
  root.render(<Workbench />);
} else {
  document.body.classList.toggle('with-insets', isFramed);
  void import('./PreviewApp').then(({ PreviewApp }) => root.render(<PreviewApp />));
}
