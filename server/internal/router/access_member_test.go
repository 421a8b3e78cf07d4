package router_test

var memberAccessCases = map[string]accessCase{}
