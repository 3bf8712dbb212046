import { utf8fromStringLoose, utf8toString } from '@exodus/bytes/utf8.js';
import { useQuery } from '@tanstack/react-query';
import * as v from 'valibot';
import { create } from 'zustand';
import { createSerialQueue, getServices, queryClient, writeAtomically } from '../../services';
import { getJob, isFinished, jobDataFolder, type Job } from '../jobs';

const VERSION = 1;

/** Milliseconds that a document stays in memory after its job leaves the screen. */
const CACHE_MS = 5000;

/** Something that a job builds as it runs and then keeps, such as its picture. */
interface JobDocument<Stored, Shown> {
  /** Shows the running job's document. */
  publish(jobId: string, shown: Shown): void;
  save(jobId: string, stored: Stored): Promise<void>;
  /** From now on the document is read from its file. */
  release(jobId: string): void;
  /** `shown` is null for a job that has none. */
  useDocument(job: Job): { shown: Shown | null; error: unknown };
}

export function defineJobDocument<Stored, Shown>(
  fileName: string,
  schema: v.GenericSchema<Stored>,
  present: (stored: Stored) => Shown,
): JobDocument<Stored, Shown> {
  const fileSchema = v.object({ version: v.literal(VERSION), data: schema });
  const useLive = create<Partial<Record<string, Shown>>>(() => ({}));
  const inOrder = createSerialQueue();
  queryClient.setQueryDefaults([fileName], { gcTime: CACHE_MS, staleTime: Infinity });

  async function load(job: Job): Promise<Shown | null> {
    const { files } = getServices();
    const path = `${jobDataFolder(job)}/${fileName}`;
    if (!(await files.stat(path))) return null;
    const file = v.parse(fileSchema, JSON.parse(utf8toString(await files.read(path))));
    return present(file.data as Stored);
  }

  return {
    publish: (jobId, shown) => useLive.setState({ [jobId]: shown }),
    save: (jobId, data) =>
      inOrder(async () => {
        const job = getJob(jobId);
        if (!job) return;
        const bytes = utf8fromStringLoose(JSON.stringify({ version: VERSION, data }));
        await writeAtomically(`${jobDataFolder(job)}/${fileName}`, bytes).catch((error) => {
          // Deleting a running job ends it, and takes its folder.
          if (getJob(jobId)) throw error;
        });
      }),
    release(jobId) {
      const { [jobId]: shown, ...others } = useLive.getState();
      queryClient.setQueryData([fileName, jobId], shown);
      useLive.setState(others, true);
    },
    useDocument(job) {
      const live = useLive((documents) => documents[job.id]);
      const { data, error } = useQuery({
        queryKey: [fileName, job.id],
        queryFn: () => load(job),
        enabled: isFinished(job) && !live,
      });
      return { shown: live ?? data ?? null, error };
    },
  };
}
