use std::collections::BTreeSet;

use sterna_server::openapi::build_document;

#[test]
fn every_operation_declares_exactly_the_parameters_of_its_path() {
    let document = build_document().unwrap();

    for (path, operations) in document["paths"].as_object().unwrap() {
        let expected_names: BTreeSet<_> =
            path.split('/').filter_map(|segment| segment.strip_prefix('{')?.strip_suffix('}')).collect();
        for (method, operation) in operations.as_object().unwrap() {
            let parameters = operation["parameters"].as_array().into_iter().flatten();
            let path_parameters = parameters.filter(|parameter| parameter["in"] == "path");
            let names: BTreeSet<_> = path_parameters.filter_map(|parameter| parameter["name"].as_str()).collect();
            assert_eq!(names, expected_names, "{method} {path}");
        }
    }
}
