use sterna_order_book::TimeInForce::{FillOrKill, GoodTillCancelled, ImmediateOrCancel, PostOnly};
use sterna_order_book::{InvalidOrder, Lots, Order, OrderBook, OrderId, Outcome, Side, Ticks, TimeInForce};

/// Each order has its own owner unless a test sets one.
fn build_buy(id: OrderId, price: Ticks, quantity: Lots) -> Order {
    Order { id, owner: id, side: Side::Buy, price, quantity, time_in_force: GoodTillCancelled }
}

fn build_sell(id: OrderId, price: Ticks, quantity: Lots) -> Order {
    let side = Side::Sell;
    Order { side, ..build_buy(id, price, quantity) }
}

fn set_time_in_force(order: Order, time_in_force: TimeInForce) -> Order {
    Order { time_in_force, ..order }
}

fn build_book(orders: impl IntoIterator<Item = Order>) -> OrderBook {
    let mut book = OrderBook::default();
    for order in orders {
        book.submit(order).unwrap();
    }
    book
}

/// Returns the outcome and each fill as `(maker_id, price, quantity)`.
fn submit_order(book: &mut OrderBook, order: Order) -> (Outcome, Vec<(OrderId, Ticks, Lots)>) {
    let execution = book.submit(order).unwrap();
    let fills = execution.fills.iter();
    let fills = fills.map(|fill| (fill.maker_id, fill.price, fill.quantity));
    (execution.outcome, fills.collect())
}

fn list_levels(book: &OrderBook, side: Side) -> Vec<(Ticks, u128)> {
    let levels = book.iter_levels(side);
    levels.map(|level| (level.price, level.quantity)).collect()
}

#[test]
fn best_price_fills_first_at_the_maker_price() {
    let mut book = build_book([build_sell(1, 102, 1), build_sell(2, 101, 1)]);

    let result = submit_order(&mut book, build_buy(3, 105, 2));

    assert_eq!(result, (Outcome::Filled, vec![(2, 101, 1), (1, 102, 1)]));
}

#[test]
fn partially_filled_maker_keeps_its_time_priority() {
    let mut book = build_book([build_buy(1, 100, 5), build_buy(2, 100, 5), build_sell(3, 100, 2)]);

    let (_, fills) = submit_order(&mut book, build_sell(4, 100, 4));

    assert_eq!(fills, [(1, 100, 3), (2, 100, 1)]);
}

#[test]
fn remainder_rests_at_its_limit_price() {
    let book = build_book([build_sell(1, 100, 2), build_buy(2, 101, 5)]);

    assert_eq!(list_levels(&book, Side::Buy), [(101, 3)]);
}

#[test]
fn levels_are_totalled_and_listed_best_first() {
    let book = build_book([build_buy(1, 99, 1), build_buy(2, 100, 2), build_buy(3, 99, 4)]);

    assert_eq!(list_levels(&book, Side::Buy), [(100, 2), (99, 5)]);
}

#[test]
fn level_total_exceeds_the_range_of_one_quantity() {
    let book = build_book([build_buy(1, 9, Lots::MAX), build_buy(2, 9, Lots::MAX)]);

    assert_eq!(book.get_level_quantity(Side::Buy, 9), 2 * u128::from(Lots::MAX));
}

#[test]
fn immediate_or_cancel_expires_its_remainder() {
    let mut book = build_book([build_sell(1, 100, 2)]);

    let result = submit_order(&mut book, set_time_in_force(build_buy(2, 100, 5), ImmediateOrCancel));

    assert_eq!(result, (Outcome::Expired, vec![(1, 100, 2)]));
    assert_eq!(book.count_orders(), 0);
}

#[test]
fn fill_or_kill_expires_without_a_fill_when_liquidity_is_short() {
    let mut book = build_book([build_sell(1, 100, 2), build_sell(2, 101, 9)]);

    let result = submit_order(&mut book, set_time_in_force(build_buy(3, 100, 3), FillOrKill));

    assert_eq!(result, (Outcome::Expired, vec![]));
}

#[test]
fn fill_or_kill_does_not_count_liquidity_behind_an_own_order() {
    let mut book = build_book([1, 2, 3].map(|id| build_sell(id, 100, 1)));
    let order = Order { owner: 2, ..build_buy(4, 100, 2) };

    let result = submit_order(&mut book, set_time_in_force(order, FillOrKill));

    assert_eq!(result, (Outcome::Expired, vec![]));
}

#[test]
fn post_only_expires_when_it_would_fill() {
    let mut book = build_book([build_sell(1, 100, 2)]);

    let result = submit_order(&mut book, set_time_in_force(build_buy(2, 100, 1), PostOnly));

    assert_eq!(result, (Outcome::Expired, vec![]));
}

#[test]
fn self_trade_drops_the_incoming_remainder_and_keeps_the_resting_order() {
    let mut book = build_book([build_sell(1, 100, 1), build_sell(2, 100, 1)]);

    let result = submit_order(&mut book, Order { owner: 2, ..build_buy(3, 100, 5) });

    assert_eq!(result, (Outcome::SelfTradePrevented, vec![(1, 100, 1)]));
    assert_eq!(list_levels(&book, Side::Sell), [(100, 1)]);
    assert_eq!(list_levels(&book, Side::Buy), []);
}

#[test]
fn cancel_returns_the_unfilled_quantity_once() {
    let mut book = build_book([build_sell(1, 100, 3), build_buy(2, 100, 1)]);

    assert_eq!([book.cancel(1), book.cancel(1)], [Some(2), None]);
}

#[test]
fn matching_skips_a_cancelled_order_and_removes_the_emptied_level() {
    let mut book = build_book([1, 2, 3].map(|id| build_sell(id, 100, 1)));
    submit_order(&mut book, build_buy(4, 100, 1));
    book.cancel(2);

    let (_, fills) = submit_order(&mut book, build_buy(5, 100, 1));

    assert_eq!(fills, [(3, 100, 1)]);
    assert_eq!(list_levels(&book, Side::Sell), []);
}

#[test]
fn time_priority_survives_compaction() {
    let mut book = build_book((1..=1_000).map(|id| build_sell(id, 100, 1)));
    for id in (1..=1_000).filter(|id| id % 400 != 0) {
        book.cancel(id);
    }

    let (_, fills) = submit_order(&mut book, build_buy(1_001, 100, 9));

    assert_eq!(fills, [(400, 100, 1), (800, 100, 1)]);
}

#[test]
fn occupied_levels_survive_a_sweep_of_empty_ones() {
    let mut book = build_book((1..=3_000).map(|id| build_sell(id, id, 1)));
    for id in (1..=3_000).rev().filter(|id| id % 1_400 != 0) {
        book.cancel(id);
    }

    assert_eq!(list_levels(&book, Side::Sell), [(1_400, 1), (2_800, 1)]);
}

#[test]
fn reused_id_joins_the_back_of_the_queue() {
    let mut book = build_book([build_sell(1, 100, 1), build_sell(2, 100, 1)]);
    book.cancel(1);
    submit_order(&mut book, build_sell(1, 100, 1));

    let (_, fills) = submit_order(&mut book, build_buy(3, 100, 1));

    assert_eq!(fills, [(2, 100, 1)]);
}

#[test]
fn id_of_a_resting_order_is_refused() {
    let mut book = build_book([build_sell(1, 100, 1)]);

    assert_eq!(book.submit(build_buy(1, 100, 1)), Err(InvalidOrder::DuplicateId(1)));
}

#[test]
fn zero_quantity_is_refused() {
    let mut book = OrderBook::default();

    assert_eq!(book.submit(build_buy(1, 100, 0)), Err(InvalidOrder::ZeroQuantity(1)));
}
