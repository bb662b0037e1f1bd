import { translate } from '@/i18n/translate';

it.each(['100% {{done}} %{x}', '%{count}', '$& $1', '_#$#_'])('inserts %s unchanged', (title) => {
  expect(translate('goals.deleteMessage', { title, count: 2 })).toBe(
    `“${title}” and its 2 check-ins will be removed.`,
  );
});

it('selects the singular form for a count of 1', () => {
  expect(translate('goals.targetOption', { count: 1 })).toBe('1 day');
});
