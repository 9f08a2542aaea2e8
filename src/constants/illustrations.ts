import partyPopper from '@lobehub/fluent-emoji-3d/assets/1f389.webp';
import backpack from '@lobehub/fluent-emoji-3d/assets/1f392.webp';
import calendar from '@lobehub/fluent-emoji-3d/assets/1f4c5.webp';
import chart from '@lobehub/fluent-emoji-3d/assets/1f4ca.webp';
import document from '@lobehub/fluent-emoji-3d/assets/1f4cb.webp';
import satelliteDish from '@lobehub/fluent-emoji-3d/assets/1f4e1.webp';
import mailbox from '@lobehub/fluent-emoji-3d/assets/1f4ec.webp';
import magnifier from '@lobehub/fluent-emoji-3d/assets/1f50d.webp';
import bell from '@lobehub/fluent-emoji-3d/assets/1f514.webp';
import wastebasket from '@lobehub/fluent-emoji-3d/assets/1f5d1-fe0f.webp';
import warningSign from '@lobehub/fluent-emoji-3d/assets/1f6a7.webp';
import shoppingBags from '@lobehub/fluent-emoji-3d/assets/1f6cd-fe0f.webp';
import cook from '@lobehub/fluent-emoji-3d/assets/1f9d1-200d-1f373.webp';
import receipt from '@lobehub/fluent-emoji-3d/assets/1f9fe.webp';
import alarmClock from '@lobehub/fluent-emoji-3d/assets/23f0.webp';
import checkMark from '@lobehub/fluent-emoji-3d/assets/2705.webp';
import crossMark from '@lobehub/fluent-emoji-3d/assets/274c.webp';

/** Pictures for empty states, heroes and order statuses. */
export const ILLUSTRATIONS = {
  alarmClock,
  backpack,
  bell,
  calendar,
  chart,
  checkMark,
  cook,
  crossMark,
  document,
  magnifier,
  mailbox,
  partyPopper,
  receipt,
  satelliteDish,
  shoppingBags,
  warningSign,
  wastebasket,
};
