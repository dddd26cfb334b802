//! Requests generated from `openapi.json`, so that a new route is covered without a new test.

mod values;

use std::collections::BTreeSet;

use chrono::TimeDelta;
use futures_util::{StreamExt, stream};
use rand::{RngExt, rngs::StdRng, seq::IndexedRandom};
use reqwest::{
    Method, RequestBuilder,
    multipart::{Form, Part},
};
use sterna_server::spend_card::SIGNATURE_HEADER;
use url::form_urlencoded::byte_serialize;
use values::{Generator, IMAGE_PLACEHOLDER};

use super::{create_seeded_random, read_setting, simulation::World};
use crate::{
    harness::{Client, Response, Value, json},
    nft::draw_image,
    trading::{build_limit, build_market, build_stop, set_field},
};

const CONCURRENT_REQUEST_COUNT: usize = 4;

struct Route<'a> {
    method: Method,
    template: &'a str,
    operation: &'a Value,
}

struct Outcome {
    route_name: String,
    input: String,
    /// `None` when the connection broke, as it does after a panic.
    status: Option<u16>,
}

impl Route<'_> {
    fn is_for_staff(&self) -> bool {
        self.template.starts_with("/admin") || self.template.starts_with("/agent")
    }

    /// Routes that can end a session get an account of their own. The others get a user with a history.
    async fn choose_caller(&self, world: &World) -> Client {
        if self.is_for_staff() {
            Client::clone(&*world.app.create_admin().await)
        } else if self.template.starts_with("/auth") || self.template.starts_with("/me") {
            Client::clone(&*world.app.create_user(json!({ "balances": { "BTC": "0.00000001" } })).await)
        } else {
            Client::clone(&world.users[0])
        }
    }

    /// The ids in the list that the route's `{id}` belongs to.
    async fn list_real_ids(&self, caller: &Client) -> Vec<Value> {
        let Some((list_path, _)) = self.template.split_once("/{id}") else { return Vec::new() };
        let page = caller.get(list_path).await.body;
        page["items"].as_array().into_iter().flatten().map(|item| item["id"].clone()).collect()
    }

    /// Valid bodies for the money routes whose fields depend on each other, which the schema does not express.
    async fn list_example_bodies(&self, world: &World) -> Vec<Value> {
        match self.template {
            "/orders" => vec![
                build_limit("buy", "0.01", "2010"),
                build_limit("sell", "0.01", "1990"),
                build_stop("sell", "0.01", "1900", "1890"),
                set_field(build_market("buy", "0.01"), "expectedPrice", "2000"),
                json!({ "quoteId": "1" }),
            ],
            "/nft/{id}/buy" => vec![json!({ "expectedPrice": "0.05", "expectedPriceSymbol": "ETH" })],
            "/webhooks/card-issuer" => {
                let query = sqlx::query_scalar("SELECT issuer_card_id FROM spend_cards");
                let card_ids: Vec<String> = query.fetch_all(world.app.state.readers()).await.unwrap();
                let build_events = |card_id: &String| {
                    let id = format!("spend-{card_id}");
                    [
                        json!({
                            "type": "authorization", "id": id, "cardId": card_id, "merchant": "Shop", "fiatAmount": "5",
                        }),
                        json!({ "type": "refund", "id": card_id, "authorizationId": id, "fiatAmount": "1" }),
                    ]
                };
                card_ids.iter().flat_map(build_events).collect()
            }
            _ => Vec::new(),
        }
    }

    /// `{"parameters": …, "body": …}`, with up to two values corrupted.
    fn generate_input(&self, generator: &mut Generator, real_ids: &[Value], example_bodies: &[Value]) -> Value {
        let mut input = json!({});
        for parameter in self.operation["parameters"].as_array().into_iter().flatten() {
            let name = parameter["name"].as_str().unwrap();
            if parameter["in"] != "header" && (parameter["required"] == true || generator.random.random_bool(0.4)) {
                input["parameters"][name] = match real_ids.choose(generator.random) {
                    Some(id) if name == "id" => id.clone(),
                    _ => generator.generate_plausible(name, &parameter["schema"]),
                };
            }
        }
        for content in self.operation["requestBody"]["content"].as_object().into_iter().flat_map(|types| types.values())
        {
            input["body"] = match example_bodies.choose(generator.random) {
                Some(body) => body.clone(),
                None => generator.generate_plausible("body", &content["schema"]),
            };
        }
        for _ in 0..*[0, 1, 1, 1, 2].choose(generator.random).unwrap() {
            let has_body = input.get("body").is_some();
            let part = if has_body && generator.random.random_bool(0.8) { "body" } else { "parameters" };
            if let Some(value) = input.get_mut(part) {
                generator.corrupt(value);
            }
        }
        input
    }

    fn build_request(&self, world: &World, caller: &Client, input: &Value) -> RequestBuilder {
        let (mut path, mut query) = (self.template.to_owned(), Vec::new());
        for (name, value) in list_text_fields(&input["parameters"]) {
            let placeholder = format!("{{{name}}}");
            if path.contains(&placeholder) {
                path = path.replace(&placeholder, &byte_serialize(value.as_bytes()).collect::<String>());
            } else {
                query.push((name, value));
            }
        }
        let request = caller.build_request(self.method.clone(), &path).query(&query);
        match input.get("body") {
            None => request,
            Some(body) if self.operation["requestBody"]["content"]["multipart/form-data"].is_object() => {
                request.multipart(build_form(body))
            }
            Some(body) => {
                let signature = world.app.fakes.card_issuer.sign(body.to_string().as_bytes());
                request.header(SIGNATURE_HEADER, signature).json(body)
            }
        }
    }
}

fn list_text_fields(object: &Value) -> Vec<(String, String)> {
    let fields = object.as_object().into_iter().flatten();
    fields.map(|(name, value)| (name.clone(), value.as_str().map_or(value.to_string(), str::to_owned))).collect()
}

fn build_form(body: &Value) -> Form {
    list_text_fields(body).into_iter().fold(Form::new(), |form, (name, text)| match text.as_str() {
        IMAGE_PLACEHOLDER => form.part(name, Part::bytes(draw_image(64, 64))),
        _ => form.text(name, text),
    })
}

/// Deletions come last, so that the other routes find the resources.
fn list_routes(document: &Value) -> Vec<Route<'_>> {
    let mut routes = Vec::new();
    for (template, operations) in document["paths"].as_object().unwrap() {
        for (method, operation) in operations.as_object().unwrap() {
            routes.push(Route { method: method.to_uppercase().parse().unwrap(), template, operation });
        }
    }
    routes.sort_by_key(|route| route.method == Method::DELETE);
    routes
}

async fn send_generated_requests(
    world: &World,
    route: &Route<'_>,
    document: &Value,
    random: &mut StdRng,
) -> Vec<Outcome> {
    let caller = route.choose_caller(world).await;
    let real_ids = route.list_real_ids(&caller).await;
    let example_bodies = route.list_example_bodies(world).await;
    let mut generator = Generator { document, random };
    let case_count = read_setting("FAULT_CASES", 16) * if route.operation["requestBody"].is_object() { 2 } else { 1 };
    let inputs: BTreeSet<_> =
        (0..case_count).map(|_| route.generate_input(&mut generator, &real_ids, &example_bodies).to_string()).collect();
    let send_input = async |input: String| {
        let request = route.build_request(world, &caller, &serde_json::from_str(&input).unwrap());
        let status = Response::try_receive(request).await.ok().map(|response| response.status);
        Outcome { route_name: format!("{} {}", route.method, route.template), input, status }
    };
    stream::iter(inputs).map(send_input).buffer_unordered(CONCURRENT_REQUEST_COUNT).collect().await
}

/// Requests that are all refused by validation would test nothing behind it.
fn assert_most_routes_succeeded(outcomes: &[Outcome]) {
    let mut route_names: BTreeSet<_> = outcomes.iter().map(|outcome| &outcome.route_name).collect();
    let route_count = route_names.len();
    for outcome in outcomes.iter().filter(|outcome| matches!(outcome.status, Some(200..300))) {
        route_names.remove(&outcome.route_name);
    }
    println!("{} requests to {route_count} routes; these never succeeded: {route_names:#?}", outcomes.len());
    assert!(route_names.len() < route_count / 3);
}

#[actix_web::test]
async fn generated_requests_cause_no_server_error() {
    let mut random = create_seeded_random();
    let world = World::start().await;
    for _ in 0..12 {
        world.run_actions(&mut random).await;
    }
    let document = serde_json::from_str(include_str!("../../../../openapi.json")).unwrap();
    let (staff_routes, user_routes): (Vec<_>, Vec<_>) =
        list_routes(&document).into_iter().partition(Route::is_for_staff);

    let mut outcomes = Vec::new();
    // Users go again after staff, to meet whatever extreme prices, fees and products were accepted.
    for routes in [&user_routes, &staff_routes, &user_routes] {
        for route in routes {
            outcomes.extend(send_generated_requests(&world, route, &document, &mut random).await);
        }
        world.clear_faults().await;
        world.app.run_jobs().await;
    }
    let failures: Vec<_> = (outcomes.iter())
        .filter(|outcome| !matches!(outcome.status, Some(..500 | 503)))
        .map(|Outcome { route_name, input, status }| format!("{route_name} {input:.400} answered {status:?}"))
        .collect();
    assert!(failures.is_empty(), "{}", failures.join("\n"));
    assert_most_routes_succeeded(&outcomes);
    world.app.advance_time(TimeDelta::days(40)).await;
}
