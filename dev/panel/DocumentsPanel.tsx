import { useDocumentSwitches } from '../standIns/documents';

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
        <label key={name}>
          <input
            type="checkbox"
            checked={switches[name]}
            onChange={event => useDocumentSwitches.setState({ [name]: event.target.checked })}
          />
          {label}
        </label>
      ))}
    </section>
  );
}
