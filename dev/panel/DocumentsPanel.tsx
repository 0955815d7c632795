import { useDocumentSwitches } from '../standIns/documents';
import { Checkbox } from './Checkbox';

const DOCUMENT_SWITCHES = [
  { name: 'cancelsDialogs', label: 'Cancel the share sheet' },
  { name: 'lacksViewer', label: 'No PDF viewer' },
  { name: 'isDiskFull', label: 'Disk full' },
] as const;

export function DocumentsPanel() {
  const switches = useDocumentSwitches();
  return (
    <section>
      <h2>PDF files</h2>
      {DOCUMENT_SWITCHES.map(({ name, label }) => (
        <Checkbox
          key={name}
          label={label}
          checked={switches[name]}
          onChange={checked => useDocumentSwitches.setState({ [name]: checked })}
        />
      ))}
    </section>
  );
}
