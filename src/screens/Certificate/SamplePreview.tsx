import { MAX_NAME_FONT_SIZE } from '../../../core/certificate/fitName';
import { createLayout } from '../../services/certificate/layout';
import { CertificatePreview } from './CertificatePreview';

export function SamplePreview() {
  const elements = createLayout({
    name: { lines: ['Your name'], fontSize: MAX_NAME_FONT_SIZE },
    issueDate: 'Your big day',
    serial: 'TL-••••-••••-••••',
  });
  return <CertificatePreview elements={elements} label="A sample of the certificate" />;
}
