import type {
  Allergen,
  DietaryTag,
  MealPeriod,
  OrderStatus,
  PaymentMethod,
  Role,
} from '@/services/generated';

import type { Tone } from './theme';

export const MEAL_PERIODS = ['breakfast', 'snack', 'lunch'] as const satisfies MealPeriod[];

export const MEAL_PERIOD_LABELS: Record<MealPeriod, string> = {
  breakfast: 'Breakfast',
  snack: 'Snack',
  lunch: 'Lunch',
};

export const PAYMENT_METHODS = ['cash', 'card', 'student_id'] as const satisfies PaymentMethod[];

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, string> = {
  cash: 'Cash',
  card: 'Credit card',
  student_id: 'Student ID',
};

export const PAYMENT_METHOD_ICONS = {
  cash: 'cash-outline',
  card: 'card-outline',
  student_id: 'id-card-outline',
} as const satisfies Record<PaymentMethod, string>;

export const ORDER_STATUS_LABELS: Record<OrderStatus, string> = {
  received: 'Received',
  preparing: 'Preparing',
  ready: 'Ready',
  collected: 'Collected',
  cancelled: 'Cancelled',
  no_show: 'No-show',
};

export const ORDER_STATUS_TONES: Record<OrderStatus, Tone> = {
  received: 'info',
  preparing: 'warning',
  ready: 'success',
  collected: 'neutral',
  cancelled: 'danger',
  no_show: 'danger',
};

export const ALLERGENS = [
  'milk',
  'eggs',
  'fish',
  'shellfish',
  'tree_nuts',
  'peanuts',
  'wheat',
  'soy',
  'sesame',
] as const satisfies Allergen[];

export const ALLERGEN_LABELS: Record<Allergen, string> = {
  milk: 'Milk',
  eggs: 'Eggs',
  fish: 'Fish',
  shellfish: 'Shellfish',
  tree_nuts: 'Tree nuts',
  peanuts: 'Peanuts',
  wheat: 'Wheat',
  soy: 'Soy',
  sesame: 'Sesame',
};

export const DIETARY_TAGS = ['vegetarian', 'vegan', 'halal'] as const satisfies DietaryTag[];

export const DIETARY_TAG_LABELS: Record<DietaryTag, string> = {
  vegetarian: 'Vegetarian',
  vegan: 'Vegan',
  halal: 'Halal',
};

export const ROLE_LABELS: Record<Role, string> = {
  student: 'Student',
  staff: 'Kitchen staff',
  manager: 'Manager',
};
