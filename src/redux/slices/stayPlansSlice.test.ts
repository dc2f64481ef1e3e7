import { removeReferral, replaceReferrals } from './deviceCopySlice';
import {
  addCustomItem,
  removeCustomItem,
  setRoomType,
  stayPlansSlice,
  stayPlansStateSchema,
  togglePackedItem,
} from './stayPlansSlice';

const ITEM = { referralId: 'mum', itemId: 'item-1', name: 'Kettle' };

function reduceActions(...actions) {
  return actions.reduce(
    stayPlansSlice.reducer,
    stayPlansSlice.getInitialState(),
  );
}

it('produces a state that the storage schema restores unchanged', () => {
  const roomType = { size: 'single', standard: 'studio' };

  const state = reduceActions(
    setRoomType({ referralId: 'mum', roomType }),
    addCustomItem(ITEM),
    togglePackedItem(ITEM),
  );

  expect(stayPlansStateSchema.parse(state).byReferralId).toEqual({
    mum: {
      roomType,
      packedItemIds: ['item-1'],
      customItems: [{ id: 'item-1', name: 'Kettle' }],
    },
  });
});

it('ignores a repeated addition of one name', () => {
  const state = reduceActions(
    addCustomItem(ITEM),
    addCustomItem({ ...ITEM, itemId: 'item-2' }),
  );

  expect(state.byReferralId.mum.customItems).toHaveLength(1);
});

it('removes the packed state together with its item', () => {
  const state = reduceActions(
    addCustomItem(ITEM),
    togglePackedItem(ITEM),
    removeCustomItem(ITEM),
  );

  expect(state.byReferralId.mum).toMatchObject({
    packedItemIds: [],
    customItems: [],
  });
});

it.each([
  ['is deleted', removeReferral('mum')],
  ['is missing from a sync', replaceReferrals([{ id: 'dad' }])],
])('deletes the plan of a referral that %s', (_, action) => {
  const state = reduceActions(
    addCustomItem(ITEM),
    addCustomItem({ ...ITEM, referralId: 'dad' }),
    action,
  );

  expect(Object.keys(state.byReferralId)).toEqual(['dad']);
});
