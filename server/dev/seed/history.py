"""Generates past orders. A date is its own random seed, so it always has the same orders."""

from collections import Counter
from datetime import date, timedelta
from itertools import cycle
from random import Random
from typing import TypeVar

from dev.demo_data import LOGINS, MENU, TODAYS_ORDERS, DemoItem, DemoOrder, DemoOrderLine
from lunchbell.accounts.models import Role
from lunchbell.orders.models import OrderStatus, PaymentMethod
from lunchbell.schedule.models import MealPeriod
from lunchbell.schedule.rules import is_weekend

Choice = TypeVar("Choice")

HISTORY_DAY_COUNT = 31
DAILY_ORDER_COUNTS = range(28, 49)
PERIOD_WEIGHTS = {MealPeriod.BREAKFAST: 2, MealPeriod.SNACK: 1, MealPeriod.LUNCH: 7}
PAYMENT_WEIGHTS = {PaymentMethod.STUDENT_ID: 55, PaymentMethod.CARD: 28, PaymentMethod.CASH: 17}
STATUS_WEIGHTS = {OrderStatus.COLLECTED: 95, OrderStatus.CANCELLED: 3, OrderStatus.NO_SHOW: 2}
# Any other item has a weight of 1.
ITEM_WEIGHTS = {"Pepperoni Slice": 10, "Teriyaki Chicken Bento": 7, "Turkey Club": 4, "Milk": 2}
SPECIAL_WEIGHT = 14
DRINK_PROBABILITY = 0.5
LATE_PROBABILITY = 0.04
UNPAID_PROBABILITY = 0.005

# The demo student's orders, from the previous school day backwards, repeating.
STUDENT_ORDERS = [
    (MealPeriod.LUNCH, OrderStatus.COLLECTED, {"Pepperoni Slice": 2, "Apple Juice": 1}),
    (MealPeriod.BREAKFAST, OrderStatus.COLLECTED, {"Bagel & Cream Cheese": 1}),
    (MealPeriod.LUNCH, OrderStatus.CANCELLED, {"Tomato Soup": 1}),
    (MealPeriod.LUNCH, OrderStatus.COLLECTED, {"Turkey Club": 1, "Milk": 1}),
    (MealPeriod.LUNCH, OrderStatus.COLLECTED, {"Veggie Dumpling Bowl": 1, "Apple Juice": 1}),
    (MealPeriod.SNACK, OrderStatus.NO_SHOW, {"Fresh Fruit Cup": 1}),
    (MealPeriod.LUNCH, OrderStatus.COLLECTED, {"Grilled Cheese": 1, "Tomato Soup": 1}),
    (MealPeriod.LUNCH, OrderStatus.COLLECTED, {"Margherita Slice": 2, "Bottled Water": 1}),
]

STUDENT = next(user for user in LOGINS.users if user.role is Role.STUDENT)
DRINKS = next(category.items for category in MENU.categories if category.name == "Drinks")
FOODS = [item for category in MENU.categories for item in category.items if item not in DRINKS]
SPECIAL_NAMES_BY_WEEKDAY = {special.weekday: special.item_name for special in MENU.specials}


def generate_history(today: date) -> dict[date, list[DemoOrder]]:
    past_dates = [today - timedelta(days=offset) for offset in range(1, HISTORY_DAY_COUNT + 1)]
    service_dates = [day for day in past_dates if not is_weekend(day)]
    return {
        service_date: DailyOrderGenerator(service_date).generate_orders(
            build_student_order(*student_order)
        )
        for service_date, student_order in zip(service_dates, cycle(STUDENT_ORDERS))
    }


def build_student_order(
    period: MealPeriod, status: OrderStatus, quantities: dict[str, int]
) -> DemoOrder:
    return DemoOrder(
        first_name=STUDENT.first_name,
        last_name=STUDENT.last_name,
        user_email=STUDENT.email,
        meal_period=period,
        payment_method=PaymentMethod.STUDENT_ID,
        status=status,
        lines=[DemoOrderLine(item_name=name, quantity=count) for name, count in quantities.items()],
    )


class DailyOrderGenerator:
    def __init__(self, service_date: date) -> None:
        self._random = Random(service_date.toordinal())
        self._special_name = SPECIAL_NAMES_BY_WEEKDAY[service_date.isoweekday()]
        self._sold_counts: Counter[str] = Counter()

    def generate_orders(self, student_order: DemoOrder) -> list[DemoOrder]:
        order_count = self._random.choice(DAILY_ORDER_COUNTS)
        orders = [student_order, *(self._generate_guest_order() for _ in range(order_count))]
        self._random.shuffle(orders)
        return orders

    def _generate_guest_order(self) -> DemoOrder:
        period = self._choose_weighted(PERIOD_WEIGHTS)
        lines = [self._generate_line(FOODS, period)]
        if self._random.random() < DRINK_PROBABILITY:
            lines.append(self._generate_line(DRINKS, period))
        return DemoOrder(
            first_name=self._random.choice(TODAYS_ORDERS).first_name,
            last_name=self._random.choice(TODAYS_ORDERS).last_name,
            meal_period=period,
            payment_method=self._choose_weighted(PAYMENT_WEIGHTS),
            status=self._choose_weighted(STATUS_WEIGHTS),
            lines=lines,
            is_ready_late=self._random.random() < LATE_PROBABILITY,
            is_payment_recorded=self._random.random() >= UNPAID_PROBABILITY,
        )

    def _generate_line(self, items: list[DemoItem], period: MealPeriod) -> DemoOrderLine:
        name = self._choose_weighted({item.name: self._get_weight(item, period) for item in items})
        self._sold_counts[name] += 1
        return DemoOrderLine(item_name=name)

    def _get_weight(self, item: DemoItem, period: MealPeriod) -> int:
        if period not in item.meal_periods or self._sold_counts[item.name] == item.daily_stock:
            return 0
        if item.name == self._special_name:
            return SPECIAL_WEIGHT
        return 0 if item.special_only else ITEM_WEIGHTS.get(item.name, 1)

    def _choose_weighted(self, weights: dict[Choice, int]) -> Choice:
        return self._random.choices(list(weights), list(weights.values()))[0]
