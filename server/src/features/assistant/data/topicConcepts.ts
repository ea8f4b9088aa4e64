/** Topics on which the studio's data says nothing, so that only an FAQ entry can answer. */
export const topicConcepts = {
  parking: 'parking, park, car park, garage, valet, meter, leave my car',
  payment: `payment, credit card, debit, card, cash, visa, mastercard, amex, venmo, zelle, paypal,
    cashapp, cash app, apple pay, google pay, afterpay, klarna, contactless, installment, financing,
    pay with, pay by, pay in, way to pay, how do i pay, how can i pay, payment method`,
  deposit: 'deposit, prepay, upfront, up front',
  giftCard: 'gift card, giftcard, gift certificate, gift voucher, voucher',
  gratuity:
    'gratuity, tipping, to tip, i tip, a tip, is tip, people tip, accept tip, take tip, are tip',
  discount: `discount, promo, promotion, coupon, specials, sale, bundle, any deal, deals`,
  walkIn:
    'walk in, walkin, walk ins, drop in, without an appointment, without appointment, without booking',
  wifi: 'wifi, wi fi, internet',
  accessibility:
    'wheelchair, accessible, accessibility, step free, stairs, elevator, ramp, disabled',
  pet: 'pet, dog, puppy, pup, cat, kitten, animal',
  restroom: 'restroom, bathroom, toilet',
};
