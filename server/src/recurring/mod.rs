//! Recurring buys. docs/recurring.md describes the rules.

mod editing;
mod outcome;
mod plan;
mod routes;
mod runner;
mod schedule;

pub use editing::{NewPlan, delete_user_plans, insert_plan, pause_card_plans};
pub use outcome::settle_order_run;
pub use routes::configure_routes;
pub use runner::run_due_plans;
pub use schedule::Frequency;
