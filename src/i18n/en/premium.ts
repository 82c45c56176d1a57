import type { PremiumErrorCode } from '@tornante/core/premium/errorCodes';

export const premium = {
  title: 'Premium',
  name: 'Tornante Premium',
  headline: {
    general_ride: 'Get more from every ride',
    general_run: 'Get more from every run',
    coach: 'Keep asking your coach',
    friendReplay_ride: 'Replay your friends’ rides',
    friendReplay_run: 'Replay your friends’ runs',
    routeLimit: 'Save every route you plan',
    active: 'You’re Premium',
  },
  lead: {
    general: 'More coaching, your friends’ replays and room for all your routes.',
    coach:
      'Free accounts get {{questionLimit}} questions a month. Premium gives you {{dailyLimit}} a day.',
    friendReplay: 'Watch the whole thing on the map, with their speed and every climb.',
    routeLimit: 'Free accounts keep {{routeLimit}} routes. Premium has no limit.',
    active: 'Paid until {{date}}. Everything below is unlocked.',
  },
  benefits: {
    title: 'What you get',
    coach: '{{dailyLimit}} coach questions a day',
    coachFree: 'Free: {{questionLimit}} a month',
    friendReplay_ride: 'Replays of friends’ rides',
    friendReplay_run: 'Replays of friends’ runs',
    friendReplayFree: 'Free: your own, climbs and Gauntlets',
    routes: 'Unlimited saved routes',
    routesFree: 'Free: {{routeLimit}} routes',
    footer: 'If Premium ends, your routes stay and still export.',
  },
  stores: { appStore: 'the App Store', googlePlay: 'Google Play' },
  subscribe: 'Subscribe for {{price}} a month',
  renewal: 'Renews monthly until you cancel in {{store}}.',
  manage: 'Manage subscription',
  manageDescription: 'Change or cancel it in the store where you bought it.',
  restore: 'Restore purchases',
  unlocked: 'Premium is unlocked.',
  notices: {
    expired: {
      title: 'Your Premium ended on {{date}}',
      message: 'Your routes and coach history are still here.',
    },
    unavailable: {
      title: 'Purchases are unavailable in this build',
      message: 'Everything in the free plan still works.',
    },
    pending: {
      title: 'Waiting for the store',
      message:
        'Your payment needs approval or a little more time. Premium starts as soon as it clears.',
    },
    unconfirmed: {
      title: 'Confirming your payment',
      message: 'Choose Restore purchases in a moment to finish. You won’t be charged twice.',
    },
    cancelled: { title: 'Purchase cancelled', message: 'You haven’t been charged.' },
    failed: {
      title: 'The payment didn’t go through',
      message: 'Check your payment method in the store and try again.',
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      message: 'This store account has no Tornante subscription.',
    },
    errorTitle: 'Premium isn’t unlocked yet',
    priceErrorTitle: 'We couldn’t get the price',
  },
} as const;

export const premiumErrors = {
  billingUnavailable: 'Purchases aren’t available right now.',
  storeUnreachable:
    'The store didn’t answer. If you paid, choose Restore purchases in a moment: you won’t be charged twice.',
  receiptInvalid: 'The store didn’t confirm that purchase.',
  purchaseOfAnotherUser:
    'That subscription belongs to another Tornante account. Sign in to that account to use it.',
  purchaseEnded: 'That subscription has ended or was refunded.',
} as const satisfies Record<PremiumErrorCode, string>;
