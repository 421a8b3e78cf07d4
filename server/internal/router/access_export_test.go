package router_test

var exportAccessCases = map[string]accessCase{}
