package router_test

var officeAccessCases = map[string]accessCase{}
