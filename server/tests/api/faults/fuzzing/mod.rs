//! Requests to every route of `openapi.json`: a valid baseline, and mutations of it.

mod baselines;
mod messages;
mod route;
mod values;

use std::collections::BTreeSet;

use baselines::{Baseline, prepare_baseline};
use chrono::TimeDelta;
use futures_util::{StreamExt, stream};
use rand::rngs::StdRng;
use route::{Route, list_routes};

use super::{create_seeded_random, is_server_fault, read_setting, simulation::World};
use crate::harness::Response;

/// Route and reason. Mutations of a request that is refused anyway reach nothing behind the refusal.
const ROUTES_WITHOUT_BASELINE: [(&str, &str); 1] =
    [("GET /ws", "It needs a WebSocket handshake, which messages.rs makes")];
/// A mutation that succeeds can use up its baseline, so each batch gets a new one.
const BATCH_SIZE: u64 = 8;
const CONCURRENT_REQUEST_COUNT: usize = 4;

fn count_batches(route: &Route) -> u64 {
    read_setting("FAULT_CASES", BATCH_SIZE).div_ceil(BATCH_SIZE) * if route.has_body() { 2 } else { 1 }
}

async fn send_mutations(world: &World, route: &Route, baseline: &Baseline, random: &mut StdRng) {
    let inputs: BTreeSet<_> = (0..BATCH_SIZE).map(|_| route.generate_mutation(baseline, random).to_string()).collect();
    let send_input = async |input: String| {
        let request = route.build_request(&world.app, &baseline.caller, &serde_json::from_str(&input).unwrap());
        // A panic breaks the connection.
        let result = Response::try_receive(request).await;
        assert!(
            result.as_ref().is_ok_and(|response| !is_server_fault(response)),
            "{} {input:.600}: {result:?}",
            route.name
        );
    };
    stream::iter(inputs).for_each_concurrent(CONCURRENT_REQUEST_COUNT, send_input).await;
}

async fn fuzz_routes(world: &World, routes: &[Route], random: &mut StdRng) {
    for route in routes {
        for _ in 0..count_batches(route) {
            send_mutations(world, route, &prepare_baseline(world, route).await, random).await;
        }
    }
    world.app.run_jobs().await;
}

#[actix_web::test]
async fn every_route_accepts_its_baseline() {
    let world = World::start().await;
    let mut refusals = Vec::new();
    for route in list_routes() {
        let baseline = prepare_baseline(&world, &route).await;
        for input in route.list_valid_inputs(&baseline) {
            let response = Response::receive(route.build_request(&world.app, &baseline.caller, &input)).await;
            if !(200..300).contains(&response.status) {
                println!("{} {input} answered {} {}", route.name, response.status, response.body);
                refusals.push(route.name.clone());
            }
        }
    }
    assert_eq!(refusals, ROUTES_WITHOUT_BASELINE.map(|(name, _)| name), "a route needs a baseline in baselines/");
}

#[actix_web::test]
async fn mutated_requests_cause_no_server_fault() {
    let mut random = create_seeded_random();
    let world = World::start().await;
    for _ in 0..8 {
        world.run_actions(&mut random).await;
    }
    let (settings_routes, routes): (Vec<_>, Vec<_>) = list_routes().into_iter().partition(Route::changes_settings);
    fuzz_routes(&world, &routes, &mut random).await;

    // The routes go again under whatever extreme prices, fees and coins are accepted, which can rule out a baseline.
    let baselines: Vec<_> = stream::iter(&routes).then(|route| prepare_baseline(&world, route)).collect().await;
    fuzz_routes(&world, &settings_routes, &mut random).await;
    for (route, baseline) in routes.iter().zip(&baselines) {
        send_mutations(&world, route, baseline, &mut random).await;
    }
    for _ in 0..4 {
        world.run_actions(&mut random).await;
    }
    world.app.advance_time(TimeDelta::days(40)).await;
}
