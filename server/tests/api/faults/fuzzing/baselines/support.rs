//! A chat with an image, as its user and as staff see it.

use reqwest::Method;

use super::{Baseline, Route};
use crate::{
    faults::{
        fuzzing::{route::build_form, values::IMAGE_PLACEHOLDER},
        simulation::World,
    },
    harness::{Response, json},
    support::post_action,
};

pub async fn prepare_baseline(world: &World, route: &Route) -> Option<Baseline> {
    let user = world.app.create_user(json!({})).await;
    let draft = json!({ "clientId": "first", "language": "en", "text": "Hello", "image": IMAGE_PLACEHOLDER });
    if route.name == "POST /support/messages" {
        return Some(Baseline::new(&user).with_body(draft));
    }
    if !route.template.contains("{id}") {
        return None;
    }
    let request = user.build_request(Method::POST, "/support/messages").multipart(build_form(&draft));
    let message = Response::receive(request).await.expect_success();
    let (thread_id, message_id) = (message["threadId"].as_str().unwrap(), &message["id"]);
    if !route.template.ends_with("/claim") {
        post_action(&world.admin, &format!("/support/threads/{thread_id}"), "claim").await.expect_success();
    }

    let baseline = Baseline::new(if route.is_for_staff() { &world.admin } else { &user }).with_id(thread_id);
    Some(match route.template.rsplit('/').next().unwrap() {
        "{messageId}" => baseline.with_parameter("messageId", message_id),
        "read" => baseline.with_body(json!({ "messageId": message_id })),
        "messages" if route.has_body() => baseline.with_body(json!({ "clientId": "reply", "text": "Hello" })),
        _ => baseline,
    })
}
