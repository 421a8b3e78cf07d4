package router_test

var fileAccessCases = map[string]accessCase{}
