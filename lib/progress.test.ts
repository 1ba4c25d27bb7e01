import { createProgressReporter, type Progress } from './progress';

const createProgress = (completedCount: number): Progress => ({
  step: 'photos',
  completedCount,
  totalCount: 100,
});

test('lets a pending event run before the work continues', async () => {
  const handleEvent = jest.fn();
  setTimeout(handleEvent, 0);

  await createProgressReporter(new AbortController().signal, jest.fn())(createProgress(1));

  expect(handleEvent).toHaveBeenCalled();
});

test('skips updates that follow each other closely, except the last of a step', async () => {
  const now = jest.spyOn(Date, 'now').mockReturnValue(1_000);
  const onProgress = jest.fn();
  const reportProgress = createProgressReporter(new AbortController().signal, onProgress);

  for (const completedCount of [1, 2, 100]) await reportProgress(createProgress(completedCount));
  now.mockRestore();

  expect(onProgress.mock.calls).toEqual([[createProgress(1)], [createProgress(100)]]);
});

test('rejects once the signal is aborted', async () => {
  const controller = new AbortController();
  const reportProgress = createProgressReporter(controller.signal, () => controller.abort());

  await expect(reportProgress(createProgress(1))).rejects.toThrow('Aborted');
});
