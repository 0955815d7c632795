import { skipToken, useQuery } from '@tanstack/react-query';
import { useId, useMemo } from 'react';
import type { Certificate } from '../../../core/records';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { TextField } from '../../components/ui/TextField';
import {
  createCertificateBuilder,
  UnprintableNameError,
} from '../../services/certificate/certificateBuilder';
import type { PageElement } from '../../services/certificate/elements';
import { createLayout, formatIssueDate } from '../../services/certificate/layout';
import { useDevice } from '../../services/device';
import { useLearnerStore } from '../../state/learnerStore';
import { CertificateLayout } from './CertificateLayout';
import { CertificatePreview } from './CertificatePreview';
import { IssueActions } from './IssueActions';
import { LetteringFrame, useLetteringJobs } from './LetteringFrame';
import { PdfActions } from './PdfActions';
import { SamplePreview } from './SamplePreview';
import { BUILD_FAILURE_MESSAGE, useNameForm } from './useNameForm';

const EMPTY_NAME = { lines: [], fontSize: 0 };

interface IssuedPreviewProps {
  certificate: Certificate;
  /** Undefined until the PDF is built. */
  elements: PageElement[] | undefined;
  isLoading: boolean;
}

function IssuedPreview({ certificate, elements, isLoading }: IssuedPreviewProps) {
  const { printedName, serial } = certificate;
  const issueDate = formatIssueDate(certificate.issuedAt);
  return (
    <CertificatePreview
      elements={elements ?? createLayout({ name: EMPTY_NAME, issueDate, serial })}
      label={`Certificate for ${printedName}, issued ${issueDate}, serial ${serial}`}
      isLoading={isLoading}
    />
  );
}

export function EarnedCertificate() {
  const { documents } = useDevice();
  const certificate = useLearnerStore(state => state.certificate);
  const { jobs, requestLettering } = useLetteringJobs();
  const builder = useMemo(
    () => createCertificateBuilder(documents, requestLettering),
    [documents, requestLettering],
  );
  const form = useNameForm(certificate?.printedName ?? '', builder);
  const screenId = useId();
  const documentQuery = useQuery({
    // The builder's lettering frames end with this screen, so no other screen may join its query.
    queryKey: ['certificateDocument', screenId, certificate],
    queryFn: certificate ? () => builder.buildDocument(certificate) : skipToken,
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });

  function renderFooter() {
    if (!certificate || form.isEdited) {
      return <IssueActions form={form} isReissue={certificate !== null} />;
    }
    const { data, error, refetch } = documentQuery;
    if (!error) return <PdfActions file={data?.file} />;
    if (error instanceof UnprintableNameError)
      return <Notice tone="error" message={error.message} />;
    return (
      <>
        <Notice tone="error" message={BUILD_FAILURE_MESSAGE} />
        <Button label="Try again" onPress={() => void refetch()} />
      </>
    );
  }

  return (
    <>
      <CertificateLayout
        badge={certificate && <Badge text="Issued" icon="sealCheck" />}
        preview={
          certificate ? (
            <IssuedPreview
              certificate={certificate}
              elements={documentQuery.data?.elements}
              isLoading={documentQuery.isLoading}
            />
          ) : (
            <SamplePreview />
          )
        }
        title="You finished the course"
        message={
          certificate
            ? 'You can change the name and issue it again. The serial and the date stay the same.'
            : 'Well done! Enter your name just as you want it printed. You can change it later.'
        }
        footer={renderFooter()}
      >
        <TextField
          label="Name to print"
          autoCapitalize="words"
          autoComplete="name"
          autoCorrect={false}
          returnKeyType="done"
          submitBehavior="submit"
          onSubmitEditing={form.submitForm}
          {...form.inputProps}
        />
      </CertificateLayout>
      {jobs.map(job => (
        <LetteringFrame key={job.id} job={job} />
      ))}
    </>
  );
}
