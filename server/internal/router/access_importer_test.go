package router_test

var importerAccessCases = map[string]accessCase{}
