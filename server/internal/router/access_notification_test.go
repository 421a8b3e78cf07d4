package router_test

var notificationAccessCases = map[string]accessCase{}
