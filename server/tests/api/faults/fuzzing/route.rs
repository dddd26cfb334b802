//! A route of `openapi.json`, and its inputs. An input is `{"parameters": …, "body": …}`.

use std::sync::LazyLock;

use rand::{RngExt, rngs::StdRng, seq::IndexedRandom};
use reqwest::{
    Method, RequestBuilder,
    multipart::{Form, Part},
};
use url::form_urlencoded::byte_serialize;

use super::{
    baselines::Baseline,
    values::{Generator, IMAGE_PLACEHOLDER, corrupt_value},
};
use crate::{
    faults::fixtures::{CARD_WEBHOOK_PATH, build_card_webhook},
    harness::{Client, TestApp, Value, json},
    nft::draw_image,
};

static DOCUMENT: LazyLock<Value> =
    LazyLock::new(|| serde_json::from_str(include_str!("../../../../openapi.json")).unwrap());

const SETTINGS_PREFIXES: [&str; 6] =
    ["/admin/assets", "/admin/countries", "/admin/earn", "/admin/fees", "/admin/house", "/admin/prices"];

pub struct Route {
    /// Such as `GET /orders/{id}`.
    pub name: String,
    pub method: Method,
    pub template: &'static str,
    operation: &'static Value,
}

pub fn list_routes() -> Vec<Route> {
    let mut routes = Vec::new();
    for (template, operations) in DOCUMENT["paths"].as_object().unwrap() {
        for (method, operation) in operations.as_object().unwrap() {
            let method = method.to_uppercase().parse().unwrap();
            routes.push(Route { name: format!("{method} {template}"), method, template, operation });
        }
    }
    routes
}

impl Route {
    pub fn is_for_staff(&self) -> bool {
        self.template.starts_with("/admin") || self.template.starts_with("/agent")
    }

    /// Whether it changes what applies to every user.
    pub fn changes_settings(&self) -> bool {
        self.method != Method::GET && SETTINGS_PREFIXES.iter().any(|prefix| self.template.starts_with(prefix))
    }

    pub fn has_body(&self) -> bool {
        self.operation["requestBody"].is_object()
    }

    /// One input per body of the baseline. What the baseline leaves out comes from the schema.
    pub fn list_valid_inputs(&self, baseline: &Baseline) -> Vec<Value> {
        let mut input = self.generate_input(&mut Generator { document: &DOCUMENT, random: None });
        input["parameters"].as_object_mut().unwrap().extend(baseline.parameters.clone());
        if baseline.bodies.is_empty() {
            return vec![input];
        }
        baseline.bodies.iter().map(|body| json!({ "parameters": input["parameters"], "body": body })).collect()
    }

    /// A valid input, half of the time with other plausible fields, and with up to two values corrupted.
    pub fn generate_mutation(&self, baseline: &Baseline, random: &mut StdRng) -> Value {
        let mut input = self.list_valid_inputs(baseline).choose(random).unwrap().clone();
        if random.random_bool(0.5) {
            let plausible_input = self.generate_input(&mut Generator { document: &DOCUMENT, random: Some(random) });
            for (part, fields) in plausible_input.as_object().unwrap() {
                for (name, value) in fields.as_object().unwrap() {
                    if input[part].get(name).is_none() || random.random_bool(0.2) {
                        input[part][name] = value.clone();
                    }
                }
            }
        }
        for _ in 0..*[0, 1, 1, 1, 2].choose(random).unwrap() {
            let part = if self.has_body() && random.random_bool(0.8) { "body" } else { "parameters" };
            corrupt_value(&mut input[part], random);
        }
        input
    }

    pub fn build_request(&self, app: &TestApp, caller: &Client, input: &Value) -> RequestBuilder {
        if self.template == CARD_WEBHOOK_PATH {
            return build_card_webhook(app, &input["body"]);
        }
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
            Some(body) => request.json(body),
        }
    }

    fn generate_input(&self, generator: &mut Generator) -> Value {
        let mut input = json!({ "parameters": {} });
        for parameter in self.operation["parameters"].as_array().into_iter().flatten() {
            if parameter["in"] != "header" && (parameter["required"] == true || generator.includes_optional_field()) {
                let name = parameter["name"].as_str().unwrap();
                input["parameters"][name] = generator.generate_plausible(name, &parameter["schema"]);
            }
        }
        if let Some(content) =
            self.operation["requestBody"]["content"].as_object().and_then(|types| types.values().next())
        {
            input["body"] = generator.generate_plausible("body", &content["schema"]);
        }
        input
    }
}

pub fn build_form(body: &Value) -> Form {
    list_text_fields(body).into_iter().fold(Form::new(), |form, (name, text)| match text.as_str() {
        IMAGE_PLACEHOLDER => form.part(name, Part::bytes(draw_image(64, 64))),
        _ => form.text(name, text),
    })
}

fn list_text_fields(object: &Value) -> Vec<(String, String)> {
    let fields = object.as_object().into_iter().flatten();
    fields.map(|(name, value)| (name.clone(), value.as_str().map_or(value.to_string(), str::to_owned))).collect()
}
