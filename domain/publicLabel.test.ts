import { getPublicLabel } from './publicLabel';

it.each(['Mum', 'Mama 2', 'Ciocia, 75 lat'])('keeps the label "%s"', label => {
  expect(getPublicLabel({ label, referralNumber: '12-26-04817-3' })).toBe(
    label,
  );
});

it.each(['12-26-04817-3', 'Mum 1954', 'Mum 1.3.54', 'Mum １９５４'])(
  'withholds "%s", which has three or more digits',
  label => {
    expect(
      getPublicLabel({ label, referralNumber: '12-26-04817-3' }),
    ).toBeNull();
  },
);

it('withholds a label that contains a number made of letters', () => {
  expect(
    getPublicLabel({ label: 'Mum ab-cde', referralNumber: 'AB/CDE' }),
  ).toBeNull();
});
