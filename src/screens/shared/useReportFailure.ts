import { useShowToast } from '@/components/modals/ToastHost';

/** Returns a function that shows `message` if `task` rejects. */
export const useReportFailure = () => {
  const showToast = useShowToast();
  return (task: Promise<unknown>, message: string) => {
    task.catch(() => showToast({ message }));
  };
};
