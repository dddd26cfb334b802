use std::fmt;

pub type OrderId = u64;
/// Identifies an account. Two orders of one owner never trade with each other.
pub type OwnerId = u64;
/// A price, in ticks.
pub type Ticks = u64;
/// A quantity, in lots.
pub type Lots = u64;

#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Hash)]
pub enum Side {
    Buy,
    Sell,
}

impl Side {
    #[inline]
    pub fn opposite(self) -> Self {
        match self {
            Self::Buy => Self::Sell,
            Self::Sell => Self::Buy,
        }
    }
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum TimeInForce {
    /// Fills what it can and rests the remainder.
    GoodTillCancelled,
    /// Fills what it can and expires the remainder.
    ImmediateOrCancel,
    /// Fills completely, or expires without a fill.
    FillOrKill,
    /// Rests completely, or expires if it would fill.
    PostOnly,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub struct Order {
    pub id: OrderId,
    pub owner: OwnerId,
    pub side: Side,
    /// The worst price at which the order may fill.
    pub price: Ticks,
    pub quantity: Lots,
    pub time_in_force: TimeInForce,
}

/// One match between the submitted order and a resting order, at the resting order's price.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub struct Fill {
    pub maker_id: OrderId,
    pub price: Ticks,
    pub quantity: Lots,
}

/// What happened to the part of a submitted order that did not fill.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Outcome {
    /// Nothing remains.
    Filled,
    /// The remainder is in the book.
    Resting,
    /// The remainder was dropped, as the order's [`TimeInForce`] requires.
    Expired,
    /// The remainder was dropped, because the next resting order has the same owner.
    SelfTradePrevented,
}

#[derive(Debug, PartialEq, Eq)]
pub struct Execution<'book> {
    pub outcome: Outcome,
    /// In the order of matching.
    pub fills: &'book [Fill],
}

/// The total resting quantity at one price. A sum of lots can exceed `u64`.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub struct LevelTotal {
    pub price: Ticks,
    pub quantity: u128,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum InvalidOrder {
    ZeroQuantity(OrderId),
    DuplicateId(OrderId),
}

impl fmt::Display for InvalidOrder {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        match self {
            Self::ZeroQuantity(id) => write!(formatter, "order {id} has quantity 0"),
            Self::DuplicateId(id) => write!(formatter, "order {id} is already in the book"),
        }
    }
}

impl std::error::Error for InvalidOrder {}
