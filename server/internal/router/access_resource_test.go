package router_test

var resourceAccessCases = map[string]accessCase{}
