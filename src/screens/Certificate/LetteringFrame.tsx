import { useCallback, useEffect, useRef, useState } from 'react';
import type { LetteringReply, LetteringRequest } from '../../../core/certificate/lettering';
import { HiddenWebFrame } from '../../components/ui/HiddenWebFrame';
import type { RequestLettering } from '../../services/certificate/certificateBuilder';
import type { WebFrameHandle } from '../../services/webFrame';

const REPLY_TIMEOUT_MS = 20_000;

interface LetteringJob {
  id: number;
  request: LetteringRequest;
  resolve: (reply: LetteringReply) => void;
  reject: (error: Error) => void;
}

/** The caller renders a LetteringFrame for each of `jobs`. */
export function useLetteringJobs(): { jobs: LetteringJob[]; requestLettering: RequestLettering } {
  const [jobs, setJobs] = useState<LetteringJob[]>([]);
  const nextJobId = useRef(0);
  const requestLettering = useCallback((request: LetteringRequest) => {
    const id = nextJobId.current++;
    return new Promise<LetteringReply>((resolve, reject) => {
      setJobs(pendingJobs => [...pendingJobs, { id, request, resolve, reject }]);
    }).finally(() => setJobs(pendingJobs => pendingJobs.filter(job => job.id !== id)));
  }, []);
  return { jobs, requestLettering };
}

/** An invisible WebView that settles one job. */
export function LetteringFrame({ job }: { job: LetteringJob }) {
  const frameRef = useRef<WebFrameHandle>(null);

  useEffect(() => {
    const timer = setTimeout(
      () => job.reject(new Error(`The lettering page sent no reply in ${REPLY_TIMEOUT_MS} ms.`)),
      REPLY_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [job]);

  return (
    <HiddenWebFrame
      ref={frameRef}
      page="lettering"
      accessibilityLabel="Certificate lettering"
      onLoad={() => frameRef.current?.postMessage(JSON.stringify(job.request))}
      onMessage={text => job.resolve(JSON.parse(text) as LetteringReply)}
      onCrash={() => job.reject(new Error('The process of the lettering page ended.'))}
    />
  );
}
